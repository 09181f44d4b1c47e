// A wide window shows the app at a phone's width. React Native Web ignores `thumbColor` while a switch is on,
// and its multiline field does not grow with the text as a phone's does.
const PREVIEW_CSS = `
	#root, [aria-modal='true'] { width: 100%; max-width: 430px; margin-inline: auto !important; }
	#root { position: relative; outline: 1px solid rgba(128, 128, 128, 0.3); }
	div:has(+ input[role='switch']) { background-color: white !important; }
	input, textarea { outline: none; }
	textarea { field-sizing: content; }
`;

export function applyPreviewStyles() {
	const styleElement = document.createElement('style');
	styleElement.textContent = PREVIEW_CSS;
	document.head.append(styleElement);
}
