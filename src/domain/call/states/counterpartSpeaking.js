import { playLine } from './playLine.js';

const SLOW_SPEED_FACTOR = 0.8;

/** Speaks a new line, a repeated line or a silence prompt. Only a new line is a turn. */
export function enterCounterpartSpeaking(call, scope, { text, isNewTurn, isSlow, isLastPrompt }) {
	const { callTime, hints, turnLog } = call;
	let startMs = callTime.getElapsedMs();

	if (isNewTurn) {
		hints.clearHint();
		const saveTurn = turnLog.startCounterpartTurn(text);
		scope.addExitAction(() => saveTurn({ startMs, endMs: callTime.getElapsedMs() }));
	}

	playLine(call, scope, {
		text,
		speedFactor: isSlow ? SLOW_SPEED_FACTOR : 1,
		onStart() {
			startMs = callTime.getElapsedMs();
		},
		onEnd() {
			if (isLastPrompt) {
				scope.enterState('paused', { reason: 'silence' });
			} else {
				scope.enterState('awaitingReply');
			}
		},
	});

	return {
		interruptCounterpart: () => scope.enterState('awaitingReply'),
		repeatLastLine() {
			if (!isSlow) {
				scope.enterState('counterpartSpeaking', { text: turnLog.getLastLine(), isSlow: true });
			}
		},
		requestHint: hints.requestHint,
	};
}
