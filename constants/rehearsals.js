/** How tough the counterpart of a real call is. `mood` is that of their portrait. */
export const TOUGHNESS_OPTIONS = {
	friendly: { label: 'Cordiale', icon: 'happy', tone: 'success', mood: 'friendly', minDifficulty: 1 },
	demanding: { label: 'Esigente', icon: 'eye', tone: 'warning', mood: 'neutral', minDifficulty: 5 },
	inflexible: {
		label: 'Inflessibile',
		icon: 'hand-left',
		tone: 'danger',
		mood: 'sceptical',
		minDifficulty: 8,
	},
};

/** How the user says that a real call went. */
export const REAL_CALL_OUTCOMES = {
	good: { label: 'Bene', icon: 'trophy', tone: 'success' },
	pending: { label: 'In sospeso', icon: 'hourglass', tone: 'warning' },
	bad: { label: 'Male', icon: 'rainy', tone: 'danger' },
};
