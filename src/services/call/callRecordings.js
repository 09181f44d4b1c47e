import { normalizeGain } from '../../domain/audio/pcm.js';
import { encodeWav } from '../../domain/audio/wav.js';
import { sortCalls } from '../../domain/debrief/callRecords.js';
import { listCalls } from '../../domain/records/selectors.js';

const RECORDED_CALL_LIMIT = 10;

/** Resolves with the recording's path, or with null when the file cannot be written, as on a full disk. */
export async function saveTurnRecording({ recordStore, recordings, turn, samples }) {
	// A late file would outlive the deletion of its account.
	if (recordStore.isClosed()) {
		return null;
	}
	const audioPath = `${recordStore.uid}/${turn.callId}/${turn.id}.wav`;
	const wavBytes = encodeWav(normalizeGain(samples));
	try {
		await recordings.saveRecording(audioPath, wavBytes);
		return audioPath;
	} catch {
		return null;
	}
}

/** Deletes the recordings of all but the latest calls. */
export async function pruneRecordings({ recordStore, recordings }) {
	const retainedCallIds = sortCalls(listCalls(recordStore))
		.slice(-RECORDED_CALL_LIMIT)
		.map((call) => call.id);
	try {
		const recordedCallIds = await recordings.listEntries(recordStore.uid);
		const expiredCallIds = recordedCallIds.filter((callId) => !retainedCallIds.includes(callId));
		await Promise.all(
			expiredCallIds.map((callId) => recordings.deleteDirectory(`${recordStore.uid}/${callId}`))
		);
	} catch {
		// A directory that cannot be deleted now is deleted after the next call.
	}
}
