import { useServices } from '../../context/ServicesContext.js';
import { AI_CONSENT_VERSION, hasAiConsent } from '../../domain/profile/profile.js';
import { useProfile } from '../../hooks/useProfile.js';
import { formatList } from '../../utils/formatText.js';
import ListRow from '../ui/ListRow.js';
import ToggleRow from '../ui/ToggleRow.js';

const TITLE = 'Consenso all’uso dell’AI';

export default function AiConsentRow() {
	const { config } = useServices();
	const { profile, saveProfile } = useProfile();
	const description = `Per risponderti e correggerti inviamo voce, trascrizioni, profilo e i testi che scrivi ai servizi AI: ${formatList(config.aiProviderNames)}.`;

	// Saving the consent alone would create a profile that has no industry or role.
	if (!profile) {
		return (
			<ListRow title={TITLE} description={`Te lo chiediamo prima della prossima call. ${description}`} />
		);
	}
	const isOn = hasAiConsent(profile);

	return (
		<ToggleRow
			title={TITLE}
			description={isOn ? description : `${description} Senza consenso, call e debrief sono in pausa.`}
			isOn={isOn}
			onChange={(hasConsented) => saveProfile({ aiConsentVersion: hasConsented ? AI_CONSENT_VERSION : null })}
		/>
	);
}
