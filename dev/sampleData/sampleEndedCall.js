import { planCallEnd } from '../../src/domain/debrief/callRecords.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { buildCall, buildCallDetail, buildProfile } from '../../test/support/recordBuilders.js';
import { buildSampleScenario, buildSampleTurns } from './sampleCall.js';

export const SAMPLE_AUDIO_PATH = 'sample/call/turn.wav';

const DELIVERY = { wpm: 118, latencyMs: 2400, pauseCount: 3 };

/** Returns the change list of a call in which the user said `lines`. It has just ended and has no debrief. */
export function planSampleEndedCall({
	callType = 'negotiation',
	lines,
	lookups = [],
	scenarioFields,
	durationMs = 4 * MINUTE_MS,
	hasFailed = false,
	createId,
}) {
	const now = new Date();
	const callId = createId();
	const scenario = {
		...buildSampleScenario({
			id: createId(),
			profile: buildProfile(),
			callType,
			difficulty: 4,
			now,
		}),
		...scenarioFields,
	};
	const turns = buildSampleTurns({ callId, scenario, lines, ...DELIVERY, createId }).map((turn) =>
		turn.speaker === 'user' ? { ...turn, audioPath: SAMPLE_AUDIO_PATH } : turn
	);
	const { title, difficulty, counterpartName } = scenario;

	return planCallEnd({
		callRecord: buildCall({
			id: callId,
			callType,
			title,
			counterpartName,
			difficulty,
			startedAt: now.toISOString(),
			score: null,
			mistakeCount: null,
		}),
		detail: buildCallDetail({ id: callId, scenario, turns, hintCount: 1, lookups }),
		durationMs,
		hasFailed,
		now,
	});
}
