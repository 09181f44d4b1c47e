import { SAMPLE_RATE } from '../audio/pcm.js';
import { createVoiceDetector } from '../audio/voiceDetector.js';
import { createCallRequests } from './callRequests.js';
import {
	getCounterpartSpeed,
	getEndOfTurnTimeoutMs,
	getInterruptionThresholdMs,
	getReplyWindowMs,
} from './callRules.js';
import { createCallTime } from './callTime.js';
import { createHints } from './hints.js';
import { createLocalLines } from './localLines.js';
import { createReplyWindow } from './replyWindow.js';
import { createTurnLog } from './turnLog.js';
import { createVoiceCapture } from './voiceCapture.js';

/** Builds the parts that last for the whole call. Each state receives them as `call`. */
export function createCallContext(options, { store, dispatchEvent }) {
	const { callId, scenario, profile, microphone, speech, api, clock } = options;
	const { createId, createDetector = createVoiceDetector, onTurn, onLevel } = options;

	const callTime = createCallTime(clock);
	const localLines = createLocalLines();
	const replyWindow = createReplyWindow({ durationMs: getReplyWindowMs(scenario.difficulty), clock, store });
	const requests = createCallRequests({ callId, scenario, api, clock, callTime, store });
	const detector = createDetector({ sampleRate: SAMPLE_RATE });
	const turnLog = createTurnLog({
		callId,
		createId,
		onTurn(turn, samples) {
			replyWindow.resetLatency();
			localLines.resetSilencePrompts();
			onTurn(turn, samples);
		},
	});

	return {
		clock,
		speech,
		store,
		callTime,
		localLines,
		replyWindow,
		requests,
		turnLog,
		capture: createVoiceCapture({ microphone, detector, clock, store, dispatchEvent, onLevel }),
		hints: createHints({ requests, turnLog, store, dispatchEvent }),
		voice: { id: profile.voiceId, speed: getCounterpartSpeed(scenario.difficulty, profile.speechRate) },
		endOfTurnTimeoutMs: getEndOfTurnTimeoutMs(profile.level),
		interruptionThresholdMs: getInterruptionThresholdMs(scenario.difficulty),
	};
}
