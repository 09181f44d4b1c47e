import { concatenateSamples, normalizeGain } from '../../domain/audio/pcm.js';
import { decodeWav, encodeWav } from '../../domain/audio/wav.js';
import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { isAwaitingDebrief, sortCalls } from '../../domain/debrief/callRecords.js';
import { getCallDetail, listCalls } from '../../domain/records/selectors.js';

const RECORDED_CALL_LIMIT = 10;

// For each record store, the samples by path that could not be written. They last until the app is terminated.
const unwrittenSegmentsByRecordStore = new WeakMap();

function getUnwrittenSegments(recordStore) {
	if (!unwrittenSegmentsByRecordStore.has(recordStore)) {
		unwrittenSegmentsByRecordStore.set(recordStore, new Map());
	}
	return unwrittenSegmentsByRecordStore.get(recordStore);
}

/** The audio files of one call: a recording of each user turn, and the segments that await transcription. */
export function createCallRecordings({ recordStore, recordings, errorReporter, callId }) {
	const callDirectory = `${recordStore.uid}/${callId}`;
	const segmentDirectory = `${callDirectory}/segments`;
	const getSegmentPath = (segmentId) => `${segmentDirectory}/${segmentId}.wav`;
	const unwrittenSegments = getUnwrittenSegments(recordStore);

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

	function saveTurnAudio(turnId, samples) {
		return saveAudio(`${callDirectory}/${turnId}.wav`, normalizeGain(samples));
	}

	/** Joins the segments of a turn that a terminated app left without a recording. Resolves as `saveAudio` does. */
	async function restoreTurnAudio(turnId) {
		try {
			const paths = (await recordings.listEntries(segmentDirectory))
				.filter((fileName) => fileName.startsWith(`${turnId}-`))
				.sort((first, second) => first.localeCompare(second, 'en', { numeric: true }))
				.map((fileName) => `${segmentDirectory}/${fileName}`);
			const wavFiles = await Promise.all(paths.map(recordings.readRecording));
			return paths.length === 0 ? null : saveTurnAudio(turnId, concatenateSamples(wavFiles.map(decodeWav)));
		} catch (error) {
			errorReporter.reportError(error);
			return null;
		}
	}

	async function saveSegmentAudio(segmentId, samples) {
		const path = getSegmentPath(segmentId);
		if (await saveAudio(path, samples)) {
			unwrittenSegments.delete(path);
		} else {
			unwrittenSegments.set(path, samples);
		}
	}

	/** Resolves with null when the file does not exist, as after a restore on another phone. */
	async function readSegmentAudio(segmentId) {
		const path = getSegmentPath(segmentId);
		if (unwrittenSegments.has(path)) {
			return encodeWav(unwrittenSegments.get(path));
		}
		return (await recordings.hasRecording(path)) ? recordings.readRecording(path) : null;
	}

	/** Deletes the segments if the text of all of them is in storage. */
	async function pruneSegmentAudio() {
		if (getCallDetail(recordStore, callId).turns.some(hasPendingSegments) || recordStore.hasFailedWrite()) {
			return;
		}
		[...unwrittenSegments.keys()]
			.filter((path) => path.startsWith(segmentDirectory))
			.forEach((path) => unwrittenSegments.delete(path));
		await recordings.deleteDirectory(segmentDirectory).catch(errorReporter.reportError);
	}

	return { saveTurnAudio, restoreTurnAudio, saveSegmentAudio, readSegmentAudio, pruneSegmentAudio };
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
