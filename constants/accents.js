const ACCENTS_BY_REGION = {
	AU: { countryLabel: 'Australia', accentLabel: 'Accento australiano', voiceLabel: 'Voce australiana' },
	CA: { countryLabel: 'Canada', accentLabel: 'Accento canadese', voiceLabel: 'Voce canadese' },
	GB: { countryLabel: 'Regno Unito', accentLabel: 'Accento britannico', voiceLabel: 'Voce britannica' },
	IE: { countryLabel: 'Irlanda', accentLabel: 'Accento irlandese', voiceLabel: 'Voce irlandese' },
	IN: { countryLabel: 'India', accentLabel: 'Accento indiano', voiceLabel: 'Voce indiana' },
	NG: { countryLabel: 'Nigeria', accentLabel: 'Accento nigeriano', voiceLabel: 'Voce nigeriana' },
	NZ: { countryLabel: 'Nuova Zelanda', accentLabel: 'Accento neozelandese', voiceLabel: 'Voce neozelandese' },
	US: { countryLabel: 'Stati Uniti', accentLabel: 'Accento americano', voiceLabel: 'Voce americana' },
	ZA: { countryLabel: 'Sudafrica', accentLabel: 'Accento sudafricano', voiceLabel: 'Voce sudafricana' },
};

const DEFAULT_ACCENT = {
	countryLabel: 'Internazionale',
	accentLabel: 'Accento internazionale',
	voiceLabel: 'Voce internazionale',
};

/** Returns the Italian labels of an English locale such as 'en-GB'. */
export function getAccent(language) {
	const [, region] = language.toUpperCase().split(/[-_]/);
	return ACCENTS_BY_REGION[region] ?? DEFAULT_ACCENT;
}
