export const MISTAKE_CATEGORIES = {
	grammar: { label: 'Grammatica', tone: 'violet' },
	vocabulary: { label: 'Lessico', tone: 'accent' },
	register: { label: 'Registro', tone: 'warning' },
	pronunciation: { label: 'Pronuncia', tone: 'danger' },
	structure: { label: 'Struttura', tone: 'success' },
};
