// A browser has no system text size. This applies one the way that React Native does on a phone.
import { Dimensions } from 'react-native';

// React Native Web sets `dir` on every Text and TextInput, and renders a nested Text as a span.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SCALED_TEXT_CSS = `
	[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }
`;

/** React Native Web drops the scaling props, so only React's fiber tree has them. A nested Text inherits them. */
function findTextProp(element, propName) {
	let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
	while (fiber && fiber.memoizedProps?.[propName] === undefined) {
		fiber = fiber.return;
	}
	return fiber?.memoizedProps[propName];
}

function measureScaledText(element, fontScale) {
	const maxScale =
		findTextProp(element, 'allowFontScaling') === false ? 1 : findTextProp(element, 'maxFontSizeMultiplier');
	const scale = Math.min(fontScale, maxScale || Infinity);
	const { fontSize, lineHeight } = getComputedStyle(element);
	return {
		element,
		fontSize: `calc(${fontSize} * ${scale})`,
		lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
	};
}

function scaleAllText(fontScale) {
	const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
	elements.forEach((element) => element.removeAttribute('data-scaled'));
	const measurements = elements.map((element) => measureScaledText(element, fontScale));
	for (const { element, fontSize, lineHeight } of measurements) {
		element.style.setProperty('--font-size', fontSize);
		element.style.setProperty('--line-height', lineHeight);
		element.setAttribute('data-scaled', '');
	}
}

/** Scales all text until the page reloads. Components that mount later get `fontScale` from useWindowDimensions. */
export function simulateFontScale(fontScale) {
	Dimensions.get('window').fontScale = fontScale;
	Dimensions.addEventListener('change', (dimensions) => Object.assign(dimensions.window, { fontScale }));
	document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_CSS }));
	new MutationObserver(() => scaleAllText(fontScale)).observe(document.body, {
		childList: true,
		subtree: true,
	});
}
