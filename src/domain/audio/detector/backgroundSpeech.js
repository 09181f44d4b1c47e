import { calculateMean } from '../../math/statistics.js';
import { FRAME_MS } from './frames.js';

const LEVEL_FRAME_COUNT = 15;
const MAX_DB_BELOW_USER = 7;
const MAX_SOFT_SPEECH_MS = 3500;
const MAX_SOFT_SPEECH_WITH_BACKGROUND_MS = 1000;
// Just under the shortest end-of-turn timeout: a voice that stops for this long cannot keep a turn open.
const RESET_SILENCE_MS = 1900;

/**
 * Separates the user from a second voice by level. The user is the loudest voice since the last long
 * silence, so an answer that is soft from its start sets its own level. Speech well below that level
 * counts as the user's for MAX_SOFT_SPEECH_MS, and as background speech when it continues.
 */
export function createBackgroundSpeechFilter() {
	let vowelEnergiesDbfs = [];
	let userLevelDbfs = -Infinity;
	let softSpeechMs = 0;
	let silenceMs = 0;
	let hasBackgroundSpeech = false;

	function resetLevels() {
		vowelEnergiesDbfs = [];
		userLevelDbfs = -Infinity;
		softSpeechMs = 0;
		hasBackgroundSpeech = false;
	}

	function trackVowel(energyDbfs) {
		vowelEnergiesDbfs = [...vowelEnergiesDbfs, energyDbfs].slice(-LEVEL_FRAME_COUNT);
		const levelDbfs = calculateMean(vowelEnergiesDbfs);
		userLevelDbfs = Math.max(userLevelDbfs, levelDbfs);
		if (userLevelDbfs - levelDbfs < MAX_DB_BELOW_USER) {
			softSpeechMs = 0;
		}
		hasBackgroundSpeech ||= softSpeechMs > MAX_SOFT_SPEECH_MS;
	}

	/** Returns `frame`, with no vowel in it when it belongs to background speech. */
	function filterFrame(frame) {
		softSpeechMs += FRAME_MS;
		silenceMs = frame.isVoiced ? 0 : silenceMs + FRAME_MS;
		if (frame.isVoiced) {
			trackVowel(frame.energyDbfs);
		} else if (silenceMs >= RESET_SILENCE_MS) {
			resetLevels();
		}
		const isBackground = hasBackgroundSpeech && softSpeechMs > MAX_SOFT_SPEECH_WITH_BACKGROUND_MS;
		return isBackground ? { ...frame, isVoiced: false, periodicity: 0 } : frame;
	}

	return { filterFrame, hasBackgroundSpeech: () => hasBackgroundSpeech };
}
