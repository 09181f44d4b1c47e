import { getTint, PALETTES } from '../../src/styles/palettes.js';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'success', 'danger', 'warning', 'violet', 'neutral'];

// The WCAG 2 definitions of relative luminance and contrast ratio.
function calculateLuminance(hexColor) {
	const [red, green, blue] = hexColor
		.match(/\w\w/g)
		.map((hexByte) => parseInt(hexByte, 16) / 255)
		.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
	const luminances = hexColors.map(calculateLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
	it.each(['text', 'textMuted', ...TONES])('has readable %s on the background and on a card', (colorName) => {
		expect(calculateContrastRatio(colors[colorName], colors.background)).toBeGreaterThanOrEqual(
			MIN_CONTRAST_RATIO
		);
		expect(calculateContrastRatio(colors[colorName], colors.card)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
	});

	it.each(TONES)('has readable %s on its tint', (tone) => {
		expect(calculateContrastRatio(colors[tone], getTint(colors, tone))).toBeGreaterThanOrEqual(
			MIN_CONTRAST_RATIO
		);
	});

	it.each(['buttonFill', 'dangerFill'])('has a readable label on %s', (fillName) => {
		expect(calculateContrastRatio(colors.onFill, colors[fillName])).toBeGreaterThanOrEqual(
			MIN_CONTRAST_RATIO
		);
	});
});
