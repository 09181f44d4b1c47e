// Completes what a call left unfinished: its end after the app was terminated, and the text of its stored audio.
import { fromByteArray } from 'base64-js';
import { createCallRequests, isRetryable } from '../../domain/call/callRequests.js';
import { hasPendingSegments, insertSegmentText } from '../../domain/call/turnRecords.js';
import { planCallRecovery, planTurnUpdate } from '../../domain/debrief/callRecords.js';
import { getCall, getCallDetail, listCalls, loadCallDetail } from '../../domain/records/selectors.js';
import { createCallRecordings, pruneRecordings } from './callRecordings.js';

async function restoreRecordings(detail, services) {
	const { restoreTurnAudio } = createCallRecordings({ ...services, callId: detail.id });
	const restoreTurn = async (turn) =>
		turn.speaker === 'user' && turn.audioPath === null
			? { ...turn, audioPath: await restoreTurnAudio(turn.id) }
			: turn;
	return { ...detail, turns: await Promise.all(detail.turns.map(restoreTurn)) };
}

/** Ends every call whose stored status is 'live', with `onDebriefDue(callId)` from 2 minutes. No call may be running. */
export async function recoverInterruptedCalls({ recordStore, recordings, errorReporter, onDebriefDue }) {
	for (const callRecord of listCalls(recordStore).filter(({ status }) => status === 'live')) {
		const storedDetail = await loadCallDetail(recordStore, callRecord.id);
		const detail =
			storedDetail && (await restoreRecordings(storedDetail, { recordStore, recordings, errorReporter }));
		await recordStore.applyChanges(planCallRecovery({ callRecord, detail }));
		if (getCall(recordStore, callRecord.id)?.status === 'processing') {
			onDebriefDue(callRecord.id);
		}
		await pruneRecordings({ recordStore, recordings, errorReporter });
	}
}

/**
 * Transcribes the pending segments of the ended call `callId`, and updates its turns and metrics. It rejects when a
 * later attempt could succeed, unless `allowsMissingSpeech`. A segment that cannot be transcribed stays pending.
 */
export async function transcribePendingTurns({
	api,
	recordStore,
	callId,
	allowsMissingSpeech = false,
	...services
}) {
	const { clock, errorReporter, network, recordings } = services;
	const { scenario, turns } = await loadCallDetail(recordStore, callId);
	const requests = createCallRequests({ callId, scenario, api, clock });
	const callRecordings = createCallRecordings({ recordStore, recordings, errorReporter, callId });

	async function transcribeSegment(segmentId) {
		try {
			const wavBytes = await callRecordings.readSegmentAudio(segmentId);
			return wavBytes && (await requests.requestTranscript(fromByteArray(wavBytes), network.isOnline));
		} catch (error) {
			if (isRetryable(error) && !allowsMissingSpeech) {
				throw error;
			}
			errorReporter.reportError(error);
			return null;
		}
	}

	for (let turn of turns.filter(hasPendingSegments)) {
		const segmentIds = turn.pendingSegments.map(({ id }) => id);
		const transcripts = await Promise.all(segmentIds.map(transcribeSegment));
		for (const [index, transcript] of transcripts.entries()) {
			if (transcript !== null) {
				turn = insertSegmentText(turn, segmentIds[index], transcript);
			}
		}
		await recordStore.applyChanges(
			planTurnUpdate({
				callRecord: getCall(recordStore, callId),
				detail: getCallDetail(recordStore, callId),
				turn,
			})
		);
	}
	await callRecordings.pruneSegmentAudio();
}
