export const THEME_LABELS = { system: 'Sistema', light: 'Chiaro', dark: 'Scuro', dimmed: 'Attenuato' };
