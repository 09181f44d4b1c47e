import { shuffleValues } from './sampling.js';

export const SLOW_REPLAY_SPEED = 0.7;

const SPEED_PRESETS = [
	{ speed: 0.9, speedLabel: 'ritmo lento' },
	{ speed: 1, speedLabel: 'ritmo normale' },
	{ speed: 1.2, speedLabel: 'ritmo veloce' },
];

/** Returns the distinct language tags of `voices`, such as 'en-GB'. */
export function listAccents(voices) {
	return [...new Set(voices.map((voice) => voice.language))];
}

/** Returns the voice after `voice` in `voices`, wrapping around. */
export function getNextVoice(voices, voice) {
	const voiceIndex = voices.findIndex(({ id }) => id === voice.id);
	return voices[(voiceIndex + 1) % voices.length];
}

// Cycles by accent, because a phone often has many voices of one accent and a single voice of another.
function selectVoice(voices, accents, itemIndex) {
	if (voices.length === 0) {
		return null;
	}
	const accent = accents[itemIndex % accents.length];
	const accentVoices = voices.filter((voice) => voice.language === accent);
	const cycleIndex = Math.floor(itemIndex / accents.length);
	return accentVoices[cycleIndex % accentVoices.length];
}

/** Returns one `{ voice, speed, speedLabel }` per item. `voice` is null when `voices` is empty. */
export function buildVoiceRotation({ voices, itemCount, random }) {
	const accents = shuffleValues(listAccents(voices), random);
	const presets = Array.from(
		{ length: itemCount },
		(_, index) => SPEED_PRESETS[index % SPEED_PRESETS.length]
	);
	return shuffleValues(presets, random).map((preset, itemIndex) => ({
		voice: selectVoice(voices, accents, itemIndex),
		...preset,
	}));
}
