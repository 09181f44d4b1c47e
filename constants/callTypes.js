export const CALL_TYPES = {
	discovery: {
		label: 'Discovery',
		description: 'Fai le domande giuste',
		callToAction: 'Allena la discovery',
		icon: 'search',
		tone: 'success',
	},
	negotiation: {
		label: 'Negoziazione',
		description: 'Difendi prezzo e condizioni',
		callToAction: 'Allenati a negoziare',
		icon: 'swap-horizontal',
		tone: 'accent',
	},
	objection: {
		label: 'Obiezioni',
		description: 'Rispondi a un no senza esitare',
		callToAction: 'Supera le obiezioni',
		icon: 'shield-checkmark',
		tone: 'warning',
	},
	pitch: {
		label: 'Pitch',
		description: 'Convinci in pochi minuti',
		callToAction: 'Allena il tuo pitch',
		icon: 'megaphone',
		tone: 'violet',
	},
};

export const CALL_TYPE_IDS = Object.keys(CALL_TYPES);
