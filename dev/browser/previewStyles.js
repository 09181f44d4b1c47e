// A wide window shows the app at a phone's width. React Native Web ignores `thumbColor` while a switch is on.
const PREVIEW_CSS = `
	#root, [aria-modal='true'] { width: 100%; max-width: 430px; margin-inline: auto !important; }
	div:has(+ input[role='switch']) { background-color: white !important; }
	input, textarea { outline: none; }
`;

export function applyPreviewStyles() {
	const styleElement = document.createElement('style');
	styleElement.textContent = PREVIEW_CSS;
	document.head.append(styleElement);
}
