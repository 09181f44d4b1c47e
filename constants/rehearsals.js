/** How tough the counterpart of a real call is. `portraitName` selects the example face in the form, and is never shown. */
export const TOUGHNESS_OPTIONS = {
	friendly: { label: 'Cordiale', mood: 'friendly', portraitName: 'Robin Shaw', minDifficulty: 1 },
	demanding: { label: 'Esigente', mood: 'neutral', portraitName: 'Sam Whitfield', minDifficulty: 5 },
	inflexible: { label: 'Inflessibile', mood: 'sceptical', portraitName: 'Drew Hall', minDifficulty: 8 },
};

/** How the user says that a real call went. */
export const REAL_CALL_OUTCOMES = {
	good: { label: 'Bene', icon: 'trophy', tone: 'success' },
	pending: { label: 'In sospeso', icon: 'hourglass', tone: 'warning' },
	bad: { label: 'Male', icon: 'rainy', tone: 'danger' },
};
