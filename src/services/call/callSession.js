import { createCallEngine } from '../../domain/call/callEngine.js';
import { planCallEnd, planCallStart } from '../../domain/debrief/callRecords.js';
import { CALL_DETAILS } from '../../domain/records/collections.js';
import { getCall, getCallDetail } from '../../domain/records/selectors.js';
import { pruneRecordings, saveTurnRecording } from './callRecordings.js';

/**
 * Returns a call engine, with its `callId`, whose turns and result are written to `recordStore`.
 * The first turn creates the call's records, so a call in which nothing was said leaves none.
 */
export function createCallSession({ services, api, recordStore, scenario, profile, onLevel }) {
	const { clock, microphone, random, recordings, speech } = services;
	const callId = random.createId();
	const startTime = new Date(clock.now());
	const engine = createCallEngine({
		callId,
		scenario,
		profile,
		microphone,
		speech,
		api,
		clock,
		createId: random.createId,
		onTurn: saveTurn,
		onLevel,
	});

	function buildCurrentDetail() {
		const { silencePromptCount, hintCount } = engine.getSnapshot();
		return { ...getCallDetail(recordStore, callId), silencePromptCount, hintCount };
	}

	function updateTurns(getNextTurns) {
		const detail = buildCurrentDetail();
		return recordStore.saveRecord(CALL_DETAILS, { ...detail, turns: getNextTurns(detail.turns) });
	}

	/** Stores the text before the audio, so that a slow or failed recording cannot lose the turn. */
	async function saveTurn(turn, samples) {
		// The store closes first when the whole app unmounts. The next launch then settles the call.
		if (recordStore.isClosed()) {
			return;
		}
		if (!getCall(recordStore, callId)) {
			recordStore.applyChanges(planCallStart({ callId, scenario, now: startTime }));
		}
		await updateTurns((turns) => [...turns, turn]);
		if (samples) {
			const audioPath = await saveTurnRecording({ recordStore, recordings, turn, samples });
			await updateTurns((turns) =>
				turns.map((other) => (other.id === turn.id ? { ...turn, audioPath } : other))
			);
		}
	}

	async function saveResult({ outcome, durationMs }) {
		const call = getCall(recordStore, callId);
		if (call?.status !== 'live') {
			return;
		}
		const detail = buildCurrentDetail();
		const now = new Date(clock.now());
		await recordStore.applyChanges(
			planCallEnd({ call, detail, durationMs, hasFailed: outcome === 'failed', now })
		);
		await pruneRecordings({ recordStore, recordings });
	}

	// This subscription outlives the screen, because a call that ends by unmounting publishes its result later.
	engine.subscribe(({ result }) => {
		if (result) {
			saveResult(result);
		}
	});

	return { ...engine, callId };
}
