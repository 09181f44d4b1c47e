import { normalizeGain } from '../../domain/audio/pcm.js';
import { encodeWav } from '../../domain/audio/wav.js';
import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { isAwaitingDebrief, sortCalls } from '../../domain/debrief/callRecords.js';
import { getCallDetail, listCalls } from '../../domain/records/selectors.js';

const RECORDED_CALL_LIMIT = 10;

/** The audio files of one call: a recording of each user turn, and the segments that await transcription. */
export function createCallRecordings({ recordStore, recordings, errorReporter, callId }) {
	const callDirectory = `${recordStore.uid}/${callId}`;
	const segmentDirectory = `${callDirectory}/segments`;
	const getSegmentPath = (segmentId) => `${segmentDirectory}/${segmentId}.wav`;

	/** Resolves with `path`, or with null when the file cannot be written, as on a full disk. */
	async function saveAudio(path, samples) {
		// A late file would outlive the deletion of its account.
		if (recordStore.isClosed()) {
			return null;
		}
		try {
			await recordings.saveRecording(path, encodeWav(samples));
			return path;
		} catch (error) {
			errorReporter.reportError(error);
			return null;
		}
	}

	return {
		saveTurnAudio: (turnId, samples) => saveAudio(`${callDirectory}/${turnId}.wav`, normalizeGain(samples)),
		saveSegmentAudio: (segmentId, samples) => saveAudio(getSegmentPath(segmentId), samples),
		/** Resolves with null when the file does not exist, as after a restore on another phone. */
		async readSegmentAudio(segmentId) {
			const path = getSegmentPath(segmentId);
			return (await recordings.hasRecording(path)) ? recordings.readRecording(path) : null;
		},
		/** Deletes the segments if the text of all of them is in storage. */
		async pruneSegmentAudio() {
			if (
				!getCallDetail(recordStore, callId).turns.some(hasPendingSegments) &&
				!recordStore.hasFailedWrite()
			) {
				await recordings.deleteDirectory(segmentDirectory).catch(errorReporter.reportError);
			}
		},
	};
}

/** Deletes the audio of all but the latest calls and those that await a debrief, which can need it. */
export async function pruneRecordings({ recordStore, recordings, errorReporter }) {
	const callRecords = sortCalls(listCalls(recordStore));
	const retainedCalls = [
		...callRecords.slice(-RECORDED_CALL_LIMIT),
		...callRecords.filter(isAwaitingDebrief),
	];
	try {
		const recordedCallIds = await recordings.listEntries(recordStore.uid);
		const expiredCallIds = recordedCallIds.filter((callId) => !retainedCalls.some(({ id }) => id === callId));
		await Promise.all(
			expiredCallIds.map((callId) => recordings.deleteDirectory(`${recordStore.uid}/${callId}`))
		);
	} catch (error) {
		errorReporter.reportError(error);
	}
}
