// A tone is a text colour with a matching background: `success` and `successTint`, for example.

const SHARED_COLORS = {
	buttonFill: '#0A5FE8',
	dangerFill: '#D92D20',
	onFill: '#FFFFFF',
	scrim: 'rgba(4, 7, 16, 0.62)',
};

const LIGHT_PALETTE = {
	...SHARED_COLORS,
	colorScheme: 'light',
	background: '#FFFFFF',
	card: '#F3F4F8',
	raised: '#FFFFFF',
	divider: '#E4E7EF',
	text: '#0B1020',
	textMuted: '#5B6275',
	accent: '#0A5FE8',
	accentTint: '#E6EFFF',
	success: '#12733F',
	successTint: '#E2F5EA',
	danger: '#C2261C',
	dangerTint: '#FDEAE8',
	warning: '#B04300',
	warningTint: '#FFF1D9',
	violet: '#6B35D6',
	violetTint: '#F0E9FF',
	neutral: '#5B6275',
	neutralTint: '#E4E7EF',
};

const DARK_PALETTE = {
	...SHARED_COLORS,
	colorScheme: 'dark',
	background: '#000000',
	card: '#17191F',
	raised: '#2A2D37',
	divider: '#2A2D37',
	text: '#FFFFFF',
	textMuted: '#9FA6B8',
	accent: '#62A4FF',
	accentTint: '#10233F',
	success: '#4CD98A',
	successTint: '#0F2A1C',
	danger: '#FF7A70',
	dangerTint: '#351513',
	warning: '#FFC24D',
	warningTint: '#33260C',
	violet: '#B896FF',
	violetTint: '#231840',
	neutral: '#9FA6B8',
	neutralTint: '#2A2D37',
};

const DIMMED_PALETTE = {
	...SHARED_COLORS,
	colorScheme: 'dark',
	background: '#1A1D24',
	card: '#272B35',
	raised: '#373C49',
	divider: '#373C49',
	text: '#E8EAF0',
	textMuted: '#AAB1C2',
	accent: '#74AFFF',
	accentTint: '#1C3252',
	success: '#4CD98A',
	successTint: '#18372A',
	danger: '#FF8C83',
	dangerTint: '#452321',
	warning: '#FFC24D',
	warningTint: '#40331A',
	violet: '#C0A3FF',
	violetTint: '#322654',
	neutral: '#AAB1C2',
	neutralTint: '#373C49',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE, dimmed: DIMMED_PALETTE };

/** Welcome and Call use this palette in every theme. Its surfaces are translucent over `GRADIENTS.navy`. */
export const NAVY_PALETTE = {
	...DARK_PALETTE,
	background: 'transparent',
	card: 'rgba(255, 255, 255, 0.09)',
	raised: 'rgba(255, 255, 255, 0.15)',
	divider: 'rgba(255, 255, 255, 0.15)',
	textMuted: '#B4BCD4',
	neutral: '#FFFFFF',
	neutralTint: 'rgba(255, 255, 255, 0.1)',
};

/** The opaque variant of NAVY_PALETTE, for a sheet over the Call screen. */
export const NAVY_SHEET_PALETTE = { ...NAVY_PALETTE, background: '#141D38' };

export const GRADIENTS = {
	navy: { colors: ['#12285C', '#070C1C'], locations: [0, 0.65] },
	brand: { colors: ['#0A5FE8', '#1230A8'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
	violet: { colors: ['#6B35D6', '#211668'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

export function getTint(colors, tone) {
	return colors[`${tone}Tint`];
}
