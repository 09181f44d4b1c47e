import { createCallEngine } from '../../domain/call/callEngine.js';
import { decreaseEndOfTurnExtension } from '../../domain/call/callRules.js';
import { planCallEnd, planCallStart, planInterruptedCallEnd } from '../../domain/debrief/callRecords.js';
import { CALL_DETAILS, CALLS } from '../../domain/records/collections.js';
import { getCall, getCallDetail, getProfile } from '../../domain/records/selectors.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { saveProfile } from '../profiles.js';
import { watchInterruptions } from './callInterruptions.js';
import { createCallRecordings, pruneRecordings } from './callRecordings.js';

function hasChangedFields(record, fields) {
	return Object.keys(fields).some((name) => fields[name] !== record[name]);
}

/**
 * Returns a call engine, with its `callId`, that writes to `recordStore` whatever a terminated app would lose.
 * The first turn creates the call's records, so a call in which nothing was said leaves none.
 * `onDebriefDue(callId)` is called when a call of 2 minutes or more has ended without failing.
 */
export function createCallSession({ services, api, recordStore, scenario, onLevel, onDebriefDue }) {
	const { clock, errorReporter, microphone, network, random, speech } = services;
	const callId = random.createId();
	const startTime = new Date(clock.now());
	const callRecordings = createCallRecordings({ ...services, recordStore, callId });
	const engine = createCallEngine({
		callId,
		scenario,
		profile: getProfile(recordStore),
		microphone,
		speech,
		api,
		clock,
		network,
		createId: random.createId,
		journal: { saveSegmentAudio: callRecordings.saveSegmentAudio, saveDraft: saveTurn, deleteTurn },
		onTurn: saveFinishedTurn,
		onLevel,
		onError: errorReporter.reportError,
	});

	function updateTurns(getNextTurns) {
		// The record store closes first when the whole app unmounts. The next launch then recovers the call.
		if (recordStore.isClosed()) {
			return;
		}
		if (!getCall(recordStore, callId)) {
			recordStore.applyChanges(planCallStart({ callId, scenario, now: startTime }));
		}
		const detail = getCallDetail(recordStore, callId);
		recordStore.saveRecord(CALL_DETAILS, { ...detail, turns: getNextTurns(detail.turns) });
	}

	function saveTurn(savedTurn) {
		updateTurns((turns) =>
			turns.some((turn) => turn.id === savedTurn.id)
				? turns.map((turn) => (turn.id === savedTurn.id ? savedTurn : turn))
				: [...turns, savedTurn]
		);
	}

	function deleteTurn(turnId) {
		updateTurns((turns) => turns.filter((turn) => turn.id !== turnId));
	}

	async function saveFinishedTurn(finishedTurn, samples) {
		saveTurn(finishedTurn);
		if (samples) {
			const audioPath = await callRecordings.saveTurnAudio(finishedTurn.id, samples);
			updateTurns((turns) =>
				turns.map((turn) => (turn.id === finishedTurn.id ? { ...turn, audioPath } : turn))
			);
		}
	}

	function saveProgress(callRecord, { state, silencePromptCount, hintCount, lookups }) {
		const detail = getCallDetail(recordStore, callId);
		// A lookup always changes `hintCount`.
		if (hasChangedFields(detail, { silencePromptCount, hintCount })) {
			recordStore.saveRecord(CALL_DETAILS, { ...detail, silencePromptCount, hintCount, lookups });
		}
		if (state === 'paused' || state === 'ended') {
			const durationSec = Math.floor(engine.getElapsedMs() / SECOND_MS);
			recordStore.saveRecord(CALLS, { ...callRecord, durationSec });
		}
	}

	function savePreferences({
		turnMode,
		endOfTurnExtensionMs,
		falseEndpointCount,
		hasBackgroundSpeech,
		result,
	}) {
		const currentProfile = getProfile(recordStore);
		const shouldDecreaseExtension = result !== null && falseEndpointCount === 0;
		const changedFields = {
			turnMode,
			endOfTurnExtensionMs: shouldDecreaseExtension
				? decreaseEndOfTurnExtension(endOfTurnExtensionMs)
				: endOfTurnExtensionMs,
			// An offer that got no answer expires with its call.
			hasSeenManualTurnsOffer:
				currentProfile.hasSeenManualTurnsOffer || (hasBackgroundSpeech && result !== null),
		};
		if (hasChangedFields(currentProfile, changedFields)) {
			saveProfile({ recordStore, clock, random, changedFields });
		}
	}

	async function saveResult(callRecord, { outcome, durationMs, hasPauseExpired }) {
		const detail = getCallDetail(recordStore, callId);
		const endedCall = { callRecord, detail, durationMs };
		const write = recordStore.applyChanges(
			hasPauseExpired
				? planInterruptedCallEnd(endedCall)
				: planCallEnd({ ...endedCall, hasFailed: outcome === 'failed', now: new Date(clock.now()) })
		);
		if (getCall(recordStore, callId).status === 'processing') {
			onDebriefDue(callId);
		}
		await write;
		await callRecordings.pruneSegmentAudio();
		await pruneRecordings({ ...services, recordStore });
	}

	// This subscription outlives the screen, because a call that ends by unmounting publishes its result later.
	engine.subscribe((snapshot) => {
		if (recordStore.isClosed()) {
			return;
		}
		savePreferences(snapshot);
		const callRecord = getCall(recordStore, callId);
		if (callRecord?.status === 'live') {
			saveProgress(callRecord, snapshot);
			if (snapshot.result) {
				saveResult(callRecord, snapshot.result);
			}
		}
	});

	function startCall() {
		watchInterruptions(engine, services);
		engine.startCall();
	}

	return { ...engine, callId, startCall };
}
