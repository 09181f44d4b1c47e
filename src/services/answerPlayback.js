import { normalizeGain } from '../domain/audio/pcm.js';
import { encodeWav } from '../domain/audio/wav.js';

/**
 * Plays `samples`, a spoken answer. The player needs a file, which exists only during playback. It is in the
 * account's directory, so one that a terminated app leaves is deleted with the expired recordings or the account.
 */
export async function playAnswerSamples({ recordStore, recordings, samples }) {
	const directoryPath = `${recordStore.uid}/answer`;
	const audioPath = `${directoryPath}/latest.wav`;
	try {
		await recordings.saveRecording(audioPath, encodeWav(normalizeGain(samples)));
		await recordings.playRecording(audioPath);
	} finally {
		await recordings.deleteDirectory(directoryPath);
	}
}
