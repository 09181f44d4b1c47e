export const DRILL_ITEM_COUNT = 10;

export const DRILL_MODES = {
	quickReply: { label: 'Risposta lampo', icon: 'flash', tone: 'warning', routeName: 'QuickReply' },
	chunk: { label: 'Frasi pronte', icon: 'extension-puzzle', tone: 'violet', routeName: 'ChunkMachine' },
	ear: { label: 'Palestra d’ascolto', icon: 'ear', tone: 'success', routeName: 'EarGym' },
};
