import { createCallEngine } from '../../domain/call/callEngine.js';
import { planCallEnd, planCallStart } from '../../domain/debrief/callRecords.js';
import { pruneRecordings, saveTurnRecording } from './callRecordings.js';

/**
 * Returns a call engine, with its `callId`, whose turns and result are written to `store`.
 * The first turn creates the call's records, so a call in which nothing was said leaves none.
 */
export function createCallSession({ services, api, store, scenario, profile, onLevel }) {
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
		return { ...store.getRecord('callDetails', callId), silencePromptCount, hintCount };
	}

	function updateTurns(getNextTurns) {
		const detail = buildCurrentDetail();
		return store.saveRecord('callDetails', { ...detail, turns: getNextTurns(detail.turns) });
	}

	/** Stores the text before the audio, so that a slow or failed recording cannot lose the turn. */
	async function saveTurn(turn, samples) {
		// The store closes first when the whole app unmounts. The next launch then settles the call.
		if (store.isClosed()) {
			return;
		}
		if (!store.getRecord('calls', callId)) {
			store.applyChanges(planCallStart({ callId, scenario, now: startTime }));
		}
		await updateTurns((turns) => [...turns, turn]);
		if (samples) {
			const audioPath = await saveTurnRecording({ store, recordings, turn, samples });
			await updateTurns((turns) =>
				turns.map((other) => (other.id === turn.id ? { ...turn, audioPath } : other))
			);
		}
	}

	async function saveResult({ outcome, durationMs }) {
		const call = store.getRecord('calls', callId);
		if (call?.status !== 'live') {
			return;
		}
		const detail = buildCurrentDetail();
		const now = new Date(clock.now());
		await store.applyChanges(planCallEnd({ call, detail, durationMs, hasFailed: outcome === 'failed', now }));
		await pruneRecordings({ store, recordings });
	}

	// This subscription outlives the screen, because a call that ends by unmounting publishes its result later.
	engine.subscribe(({ result }) => {
		if (result) {
			saveResult(result);
		}
	});

	return { ...engine, callId };
}
