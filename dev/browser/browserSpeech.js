import { createSpeech } from '../../src/services/device/speech.js';
import { createFakeSpeech } from '../../test/fakes/fakeSpeech.js';

/** Speaks with the browser's English voices through expo-speech. A headless browser has none, and is silent. */
export function createBrowserSpeech({ clock }) {
	const audibleSpeech = createSpeech({ clock });
	const silentSpeech = createFakeSpeech({ clock });

	function selectSpeech() {
		const hasEnglishVoice = speechSynthesis.getVoices().some((voice) => voice.lang.startsWith('en-'));
		return hasEnglishVoice ? audibleSpeech : silentSpeech;
	}

	// Chromium starts loading its voices at the first request for them.
	speechSynthesis.getVoices();

	return {
		listVoices: () => selectSpeech().listVoices(),
		setVoices: silentSpeech.setVoices,
		playUtterance: (request) => selectSpeech().playUtterance(request),
		stopUtterance: () => Promise.all([audibleSpeech.stopUtterance(), silentSpeech.stopUtterance()]),
	};
}
