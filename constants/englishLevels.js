export const ENGLISH_LEVELS = {
	A2: { label: 'Me la cavo a fatica', description: 'Frasi brevi, preparate prima' },
	B1: { label: 'Mi faccio capire', description: 'Ma sotto pressione mi blocco' },
	B2: { label: 'Reggo una call', description: 'Mi mancano le frasi giuste' },
	C1: { label: 'Parlo con sicurezza', description: 'Cerco più naturalezza' },
};
