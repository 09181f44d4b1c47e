import { calculateSum } from '../../math.js';
import { FRAME_MS } from './frames.js';

const LEVEL_FRAME_COUNT = 15;
const MIN_SOFT_DB_BELOW_USER = 6;
const MAX_SOFT_SPEECH_MS = 3700;
const MAX_SOFT_SPEECH_WITH_BACKGROUND_MS = 2000;
// Rain or a fire has an occasional voiced frame too.
const MIN_VOICED_SHARE = 0.25;
const INITIAL_FRAME_COUNT = 10;
// A sound that is further below the user is the room, not a voice.
const INITIAL_DB_BELOW_USER = { min: 3, max: 20 };
const MAX_INITIAL_SILENCE_MS = 1000;
// Nobody answers this soon after capture starts.
const MIN_REACTION_MS = 200;
// A cough or an echo can be louder than the user, but for no longer than this.
const MAX_LOUD_NOISE_MS = 500;
const MIN_PITCH_DIFFERENCE_OCTAVES = 0.3;
// Just under the shortest end-of-turn timeout: a voice that stops for this long cannot keep a turn open.
const RESET_SILENCE_MS = 1900;

function calculateMedian(values) {
	return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** A missing frame counts as silence, so that one loud frame does not set the level. */
function measureLevelDbfs(frames) {
	const totalPower = calculateSum(frames.map((frame) => 10 ** (frame.energyDbfs / 10)));
	return 10 * Math.log10(totalPower / LEVEL_FRAME_COUNT);
}

/** Compares the voices between two long silences. The loudest one is the user's. */
function createVoiceComparator({ initialSilenceMs }) {
	const energiesDbfs = [];
	const userPitchesHz = [];
	let softPitchesHz = [];
	let recentFrames = [];
	let userLevelDbfs = -Infinity;
	let lastLoudMs = 0;
	let hasSecondVoice = false;

	function hasSoftSpeechPersisted(durationMs) {
		return durationMs > MAX_SOFT_SPEECH_MS && softPitchesHz.length * FRAME_MS > MIN_VOICED_SHARE * durationMs;
	}

	function didSofterVoiceStartWithin(durationMs) {
		const dbBelowUser = userLevelDbfs - Math.max(...energiesDbfs.slice(0, INITIAL_FRAME_COUNT));
		return (
			initialSilenceMs < durationMs &&
			dbBelowUser > INITIAL_DB_BELOW_USER.min &&
			dbBelowUser < INITIAL_DB_BELOW_USER.max
		);
	}

	function hasDifferentPitch() {
		const octaves = Math.log2(calculateMedian(softPitchesHz) / calculateMedian(userPitchesHz));
		return Math.abs(octaves) > MIN_PITCH_DIFFERENCE_OCTAVES;
	}

	function isSofterVoiceAnotherSpeaker() {
		const softPeakDbfs = Math.max(...energiesDbfs.slice(-softPitchesHz.length));
		const loudEnergiesDbfs = energiesDbfs.filter((energyDbfs) => energyDbfs > softPeakDbfs);
		if (loudEnergiesDbfs.length * FRAME_MS <= MAX_LOUD_NOISE_MS) {
			return didSofterVoiceStartWithin(MIN_REACTION_MS);
		}
		return didSofterVoiceStartWithin(MAX_INITIAL_SILENCE_MS) || hasDifferentPitch();
	}

	function pushVoicedFrame(frame, frameEndMs) {
		recentFrames = [...recentFrames, frame].slice(-LEVEL_FRAME_COUNT);
		const levelDbfs = measureLevelDbfs(recentFrames);
		const isLoud = userLevelDbfs - Math.min(levelDbfs, frame.energyDbfs) < MIN_SOFT_DB_BELOW_USER;
		if (isLoud) {
			lastLoudMs = frameEndMs;
		}
		// userLevelDbfs already separates the voices. If it rose further, it would exclude the user too.
		if (hasSecondVoice) {
			return;
		}
		userLevelDbfs = Math.max(userLevelDbfs, levelDbfs);
		energiesDbfs.push(frame.energyDbfs);
		softPitchesHz.push(frame.pitchHz);
		if (isLoud) {
			userPitchesHz.push(...softPitchesHz);
			softPitchesHz = [];
		} else if (hasSoftSpeechPersisted(frameEndMs - lastLoudMs)) {
			hasSecondVoice = isSofterVoiceAnotherSpeaker();
		}
	}

	return {
		pushVoicedFrame,
		hasSecondVoice: () => hasSecondVoice,
		isSecondVoiceAt: (timeMs) => hasSecondVoice && timeMs - lastLoudMs > MAX_SOFT_SPEECH_WITH_BACKGROUND_MS,
	};
}

/**
 * Removes a second voice that would keep a turn open. Speech well below the user's level is taken for one
 * when it lasts MAX_SOFT_SPEECH_MS and either preceded the user or has another pitch. Otherwise it is the
 * user, speaking more softly or after a loud noise.
 */
export function createBackgroundSpeechFilter() {
	let comparator = null;
	let silenceMs = 0;

	/** Returns `frame`, marked as not voiced when it belongs to the second voice. */
	function filterFrame(frame, frameEndMs) {
		if (!frame.isVoiced) {
			silenceMs += FRAME_MS;
			comparator = silenceMs < RESET_SILENCE_MS ? comparator : null;
			return frame;
		}
		comparator ??= createVoiceComparator({ initialSilenceMs: silenceMs });
		silenceMs = 0;
		comparator.pushVoicedFrame(frame, frameEndMs);
		return comparator.isSecondVoiceAt(frameEndMs) ? { ...frame, isVoiced: false, periodicity: 0 } : frame;
	}

	function hasBackgroundSpeech() {
		return comparator?.hasSecondVoice() ?? false;
	}

	/** The next capture sets its own level, unless there is a second voice to exclude from it. */
	function endCapture() {
		if (!hasBackgroundSpeech()) {
			comparator = null;
			silenceMs = 0;
		}
	}

	return { filterFrame, hasBackgroundSpeech, endCapture };
}
