import {
	FALLBACK_HINTS,
	FILLER_LINES,
	GREETING_FILLER_LINE,
	SILENCE_PROMPTS,
} from '../../../constants/counterpartLines.js';
import { SAMPLE_RATE } from '../audio/pcm.js';
import { createVoiceDetector } from '../audio/voiceDetector.js';
import { createEmitter } from '../emitter.js';
import { createCallRequests } from './callRequests.js';
import {
	getCounterpartSpeed,
	getEndOfTurnTimeoutMs,
	getInterruptionThresholdMs,
	getReplyWindowMs,
	increaseEndOfTurnExtension,
	MAX_CALL_DURATION_MS,
	MAX_PAUSE_DURATION_MS,
	MIN_DEBRIEF_DURATION_MS,
} from './callRules.js';
import { createConversation } from './conversation.js';
import { createCounterpartVoice } from './counterpartVoice.js';
import { getNextTurnAction } from './endOfTurn.js';
import { createReplyWindow } from './replyWindow.js';
import { createNamedTimers, createStopwatch } from './timers.js';
import { addSpeechInterval, excludeSilence, isTranscribed, MIN_SILENCE_MS, reopenTurn } from './userTurn.js';
import { createVoiceCapture } from './voiceCapture.js';

const FILLER_DELAY_MS = 6000;
const LATE_REPLY_NOTICE_MS = 12_000;
const FALSE_ENDPOINT_WINDOW_MS = 5000;
const MAX_TURN_DURATION_MS = 90_000;
const MICROPHONE_CLOSE_TIMEOUT_MS = 4000;
const REPEAT_SPEED_FACTOR = 0.8;

const WAITING_STATES = ['connecting', 'awaitingCounterpart'];
const RUNNING_STATES = [...WAITING_STATES, 'counterpartSpeaking', 'awaitingReply', 'userSpeaking'];

const ALWAYS_ONLINE = { isOnline: () => true };
const NO_JOURNAL = { saveSegmentAudio() {}, saveDraft() {}, deleteTurn() {} };

/**
 * Runs one call; docs/calls.md describes the states. Every command, timer, audio buffer and response changes data
 * and then calls `advanceCall`, which makes the transitions that the data allows.
 * `onTurn(turn, samples)` receives each finished turn in order, and the same id again after a false endpoint.
 * `journal` receives a segment's audio before its upload, and a draft of the turn whenever that changes.
 */
export function createCallEngine(options) {
	const { callId, scenario, profile, microphone, speech, api, clock, createId, onTurn, onLevel } = options;
	const { createDetector = createVoiceDetector, network = ALWAYS_ONLINE, journal = NO_JOURNAL } = options;
	const { onError = () => {} } = options;

	// The fields of the snapshot that are not derived. `buildSnapshot` adds the others.
	const fields = {
		state: 'idle',
		caption: null,
		isMuted: false,
		// True while a sheet is open. The sheet may then use the microphone and speech.
		isHeld: false,
		isTranslating: false,
		turnMode: profile.turnMode ?? 'automatic',
		endOfTurnExtensionMs: profile.endOfTurnExtensionMs ?? 0,
		falseEndpointCount: 0,
		silencePromptCount: 0,
		// { isLoading, text, sentence }
		hint: null,
		hintCount: 0,
		lookups: [],
		isReplyLate: false,
		hasBackgroundSpeech: false,
		// In 'paused': { reason: 'requested' | 'microphone' | 'silence' | 'offline', deadlineMs }
		pause: null,
		// In 'ended', once no transcript is awaited: { outcome: 'completed' | 'failed', durationMs, error, hasPauseExpired }
		result: null,
	};
	// Whether the microphone belongs to the user. Mute and a hold close it without changing this.
	let isListening = false;
	// What the counterpart is saying: 'reply', 'repetition', 'slowRepetition' or 'prompt'.
	let lineType = null;
	let lineEndMs = 0;
	// 'timeout', 'command' or 'interruption', until the end of the turn is confirmed. Only a timeout can be wrong.
	let turnEndCause = null;
	let isReplyDueOnResume = false;
	let consecutivePromptCount = 0;
	let fillerCount = 0;
	let endCause = null;

	const emitter = createEmitter();
	const callTime = createStopwatch(clock);
	const stateTimers = createNamedTimers(clock);
	const callTimers = createNamedTimers(clock);
	const requests = createCallRequests({ callId, scenario, api, clock });
	const detector = createDetector({ sampleRate: SAMPLE_RATE });
	const replyWindow = createReplyWindow({
		durationMs: getReplyWindowMs(scenario.difficulty),
		clock,
		onExpiry: advanceCall,
	});
	const capture = createVoiceCapture({
		microphone,
		detector,
		clock,
		getCallTimeMs: getElapsedMs,
		onSpeechStart: handleSpeechStart,
		onSpeechEnd: (interval) => conversation.updateUserTurn((turn) => addSpeechInterval(turn, interval)),
		onChange: advanceCall,
		onLevel,
		onError,
	});
	const conversation = createConversation({
		callId,
		requests,
		capture,
		journal,
		createId,
		getCallTimeMs: getElapsedMs,
		isReplyAwaited,
		onTurn,
		onChange: advanceCall,
	});
	const voice = createCounterpartVoice({
		speech,
		clock,
		voiceId: profile.voiceId,
		speed: getCounterpartSpeed(scenario.difficulty, profile.speechRate),
		onStart: conversation.markLineAudible,
		onChange: advanceCall,
	});
	let snapshot = buildSnapshot();

	function getElapsedMs() {
		return Math.min(MAX_CALL_DURATION_MS, callTime.getElapsedMs());
	}

	/** A call without a greeting has no turns, whatever its duration. */
	function isDebriefAvailable() {
		return conversation.getLastLine() !== null && getElapsedMs() >= MIN_DEBRIEF_DURATION_MS;
	}

	function isInState(...states) {
		return states.includes(fields.state);
	}

	function isAutomatic() {
		return fields.turnMode === 'automatic';
	}

	function isReplyAwaited() {
		return isInState(...WAITING_STATES) && network.isOnline();
	}

	// The snapshot

	function getCommandAvailability() {
		const isLineUnanswered = isInState('counterpartSpeaking', 'awaitingReply');
		return {
			canStartTurn: isInState('awaitingReply') && !isListening,
			canFinishTurn: isListening && !(isInState('awaitingReply') && isAutomatic()),
			canContinueTurn: isLineUnanswered && lineType === 'reply' && turnEndCause === 'timeout',
			canInterrupt: isInState('counterpartSpeaking'),
			canRepeatLine: isLineUnanswered && !(voice.hasLine() && lineType === 'slowRepetition'),
			canRequestHint: isLineUnanswered || isInState('userSpeaking'),
			canResume: isInState('paused') && network.isOnline(),
		};
	}

	function buildSnapshot() {
		const unansweredSegments = conversation.listUnansweredSegments();
		const lastLine = conversation.getLastLine();
		return {
			...fields,
			...getCommandAvailability(),
			state: isInState('idle') ? 'connecting' : fields.state,
			// During a hold it is the counterpart who waits.
			isReplyLate: fields.isReplyLate && !fields.isHeld,
			mood: lastLine?.mood ?? 'neutral',
			userText: conversation.getLatestUserText(),
			hasUserSpoken: conversation.hasUserSpoken(),
			// A `caption` other than `lastLine` is a filler line or a silence prompt.
			isCaptionAfterUserText: unansweredSegments.length === 0 || fields.caption !== lastLine.text,
			hasPendingSpeech: !unansweredSegments.every(isTranscribed),
			hasSpeechFailed: voice.hasFailed(),
			isMicrophoneOpen: capture.getStatus() === 'open',
			replyWindow: replyWindow.getCountdown(),
		};
	}

	function publishSnapshot() {
		const nextSnapshot = buildSnapshot();
		if (Object.keys(nextSnapshot).some((key) => nextSnapshot[key] !== snapshot[key])) {
			snapshot = nextSnapshot;
			emitter.emit(snapshot);
		}
	}

	// The event loop

	/** Returns a command or a timer callback that runs `applyEvent` if `isApplicable(commandAvailability)`. */
	function createHandler(applyEvent, isApplicable = () => true) {
		return (payload) => {
			if (isApplicable(getCommandAvailability())) {
				applyEvent(payload);
				advanceCall();
			}
		};
	}

	function advanceCall() {
		let previousState;
		do {
			previousState = fields.state;
			updateDevices();
			advanceState();
		} while (fields.state !== previousState);
		fields.hasBackgroundSpeech ||= detector.hasBackgroundSpeech?.() ?? false;
		publishSnapshot();
	}

	function updateDevices() {
		const isSuspended = fields.isMuted || fields.isHeld;
		if (capture.getStatus() === 'lost') {
			pauseCall('microphone');
		} else if (!isListening || isSuspended) {
			capture.stopCapture();
		} else if (!capture.isCapturing()) {
			capture.startCapture(lineEndMs);
			if (isInState('userSpeaking', 'awaitingCounterpart')) {
				reopenUserTurn();
			}
		}
		if (capture.getStatus() === 'closed' && !fields.isHeld) {
			voice.playQueuedLine();
		}
		if (isInState('awaitingReply')) {
			replyWindow.setCountdownRunning(!isSuspended && !fields.hint?.isLoading && !fields.isTranslating);
		}
	}

	function advanceState() {
		switch (fields.state) {
			case 'idle':
			case 'paused':
				return;
			case 'connecting':
				return advanceGreeting();
			case 'counterpartSpeaking':
				return advanceLine();
			case 'awaitingReply':
				return advanceReplyWindow();
			case 'userSpeaking':
				return advanceUserTurn();
			case 'awaitingCounterpart':
				return advanceReply();
			case 'ended':
				return advanceClosing();
			default:
				throw new Error(`Unknown call state '${fields.state}'`);
		}
	}

	/** Ends what belongs to the current state: its timers, its reply window and the counterpart's line. */
	function enterState(state) {
		stateTimers.cancelAllTimers();
		replyWindow.closeWindow();
		voice.stopLine();
		if (isInState('counterpartSpeaking')) {
			lineEndMs = getElapsedMs();
			conversation.closeCounterpartTurn();
		}
		Object.assign(fields, { state, pause: null, isReplyLate: false });
		callTime.setRunning(isInState(...RUNNING_STATES));
		if (isInState(...RUNNING_STATES)) {
			stateTimers.startTimer('callLimit', MAX_CALL_DURATION_MS - getElapsedMs(), createHandler(endCall));
		}
	}

	// 'counterpartSpeaking'

	function queueLine(text, speedFactor) {
		const isMicrophoneStuck = () => capture.getStatus() === 'closing';
		const handleTimeout = createHandler(() => pauseCall('microphone'), isMicrophoneStuck);
		stateTimers.startTimer('microphoneClose', MICROPHONE_CLOSE_TIMEOUT_MS, handleTimeout);
		fields.caption = text;
		voice.queueLine(text, speedFactor);
	}

	function speakLine(type, text) {
		stopListening();
		enterState('counterpartSpeaking');
		lineType = type;
		queueLine(text, type === 'slowRepetition' ? REPEAT_SPEED_FACTOR : 1);
	}

	function advanceLine() {
		if (voice.hasLine()) {
			return;
		}
		if (lineType === 'prompt' && consecutivePromptCount === SILENCE_PROMPTS.length) {
			pauseCall('silence');
		} else {
			awaitReply();
		}
	}

	function interruptCounterpart() {
		confirmEndOfTurn();
		awaitReply();
	}

	// 'awaitingReply'

	function awaitReply() {
		enterState('awaitingReply');
		isListening ||= isAutomatic();
		// After a prompt, the caption returns to the line that the user has to answer.
		fields.caption = conversation.getLastLine().text;
	}

	function advanceReplyWindow() {
		// A microphone that has not opened yet cannot show that the user is silent.
		if (replyWindow.hasExpired() && capture.getStatus() !== 'opening' && !capture.isSpeechOpen()) {
			fields.silencePromptCount += 1;
			consecutivePromptCount = Math.min(consecutivePromptCount + 1, SILENCE_PROMPTS.length);
			speakLine('prompt', SILENCE_PROMPTS[consecutivePromptCount - 1]);
		}
	}

	function startListening() {
		isListening = true;
		fields.isMuted = false;
	}

	/** Closes the microphone and the user's turn, with the speech in progress. */
	function stopListening() {
		isListening = false;
		capture.stopCapture();
		conversation.closeUserTurn();
	}

	// 'userSpeaking'

	function enterUserSpeaking() {
		enterState('userSpeaking');
		turnEndCause = null;
	}

	function handleSpeechStart(onsetMs) {
		if (isInState('awaitingReply')) {
			replyWindow.closeWindow(capture.getAudioTimeMs() - onsetMs);
			conversation.startUserTurn({ onsetMs, latencyMs: replyWindow.getLatencyMs() });
			replyWindow.setLatencyMs(0);
		} else if (isInState('awaitingCounterpart')) {
			conversation.updateUserTurn(excludeSilence);
		}
		enterUserSpeaking();
	}

	function reopenUserTurn() {
		enterUserSpeaking();
		conversation.updateUserTurn((userTurn) => reopenTurn(userTurn, capture.getAudioTimeMs()));
	}

	/** Silence is counted in samples. A clock timer could expire while speech is in an undelivered buffer. */
	function getSilenceMs() {
		if (!capture.isCapturing()) {
			return Infinity;
		}
		return capture.isSpeechOpen() ? 0 : capture.getAudioTimeMs() - conversation.getUserTurn().silenceStartMs;
	}

	function getTurnDurationMs() {
		return capture.getAudioTimeMs() - conversation.getUserTurn().onsetMs;
	}

	function isInterruptionDue() {
		const { onsetMs, silenceStartMs, isAwaitingContinuation } = conversation.getUserTurn();
		const isTurnLong = silenceStartMs - onsetMs >= getInterruptionThresholdMs(scenario.difficulty);
		return isTurnLong && !isAwaitingContinuation && getSilenceMs() >= MIN_SILENCE_MS;
	}

	/** Sends the requests that the silence allows. Returns true when the turn is over and has to be answered. */
	function runTurnActions() {
		const turnProgress = {
			segments: conversation.listUnansweredSegments(),
			replyStatus: conversation.getReply().status,
			isAwaitingContinuation: conversation.getUserTurn().isAwaitingContinuation,
		};
		const timeoutMs = getEndOfTurnTimeoutMs(profile.level, fields.endOfTurnExtensionMs);
		const action = getNextTurnAction(turnProgress, { silenceMs: getSilenceMs(), timeoutMs });
		switch (action) {
			case 'transcribe':
				conversation.transcribeSegments();
				return runTurnActions();
			case 'requestReply':
				conversation.requestReply({ isInterrupting: turnEndCause === 'interruption' });
				return runTurnActions();
			case 'discardTurn':
				discardUserTurn();
				return false;
			default:
				return action === 'finishTurn';
		}
	}

	function advanceUserTurn() {
		const hasTimedOut = runTurnActions();
		if (!isInState('userSpeaking') || fields.isHeld) {
			return;
		}
		if (getTurnDurationMs() >= MAX_TURN_DURATION_MS || (isAutomatic() && fields.isMuted)) {
			finishUserTurn('command');
		} else if (isAutomatic() && isInterruptionDue()) {
			finishUserTurn('interruption');
		} else if (isAutomatic() && hasTimedOut) {
			// One burst of buffers can hold both the end of the timeout and further speech, which cancels this timer.
			stateTimers.startTimer('endOfTurn', 0, createHandler(handleEndOfTurnTimeout, capture.isCapturing));
		}
	}

	/** The microphone stays open while the reply is late, so that further speech continues the turn. */
	function handleEndOfTurnTimeout() {
		turnEndCause = 'timeout';
		awaitCounterpart(getSilenceMs());
	}

	function finishUserTurn(cause) {
		stopListening();
		turnEndCause = cause;
		if (isInState('userSpeaking')) {
			awaitCounterpart();
		}
	}

	function discardUserTurn() {
		// Sound without words is not an answer, so its duration counts as latency.
		replyWindow.setLatencyMs(conversation.getUserTurn().latencyMs + getTurnDurationMs());
		conversation.removeLastTurn();
		confirmEndOfTurn();
		awaitReply();
	}

	function continueUserTurn() {
		conversation.removeLastTurn();
		reopenUserTurn();
		startListening();
		fields.caption = conversation.getLastLine().text;
		fields.hint = null;
		fields.falseEndpointCount += 1;
		fields.endOfTurnExtensionMs = increaseEndOfTurnExtension(fields.endOfTurnExtensionMs, profile.level);
	}

	// 'connecting' and 'awaitingCounterpart'

	/** `waitedMs` is the silence for which the user has already been waiting. */
	function awaitCounterpart(waitedMs = 0) {
		enterState(conversation.getLastLine() ? 'awaitingCounterpart' : 'connecting');
		callTimers.cancelTimer('falseEndpoint');
		conversation.retryFailedRequests();
		const markReplyLate = () => Object.assign(fields, { isReplyLate: true });
		stateTimers.startTimer(
			'filler',
			FILLER_DELAY_MS - waitedMs,
			createHandler(speakFillerLine, () => !fields.isHeld)
		);
		stateTimers.startTimer('lateReply', LATE_REPLY_NOTICE_MS - waitedMs, createHandler(markReplyLate));
	}

	/** A request that failed offline has not had its attempts. A sheet or a filler line can outlast the outage. */
	function handleConnectivityChange() {
		if (isReplyAwaited()) {
			conversation.retryFailedRequests();
		}
	}

	function speakFillerLine() {
		stopListening();
		if (isInState('connecting')) {
			queueLine(GREETING_FILLER_LINE);
		} else {
			queueLine(FILLER_LINES[fillerCount % FILLER_LINES.length]);
			fillerCount += 1;
		}
	}

	function advanceGreeting() {
		if (conversation.getReply().status === 'unsent') {
			conversation.requestReply({ isInterrupting: false });
		}
		deliverReply();
	}

	function advanceReply() {
		if (runTurnActions()) {
			deliverReply();
		}
	}

	function deliverReply() {
		const error = conversation.findRequestError();
		if (fields.isHeld || voice.hasLine()) {
			return;
		}
		if (conversation.getReply().status === 'done') {
			speakReply();
		} else if (!network.isOnline()) {
			pauseCall('offline');
		} else if (error) {
			endCall({ error });
		}
	}

	function speakReply() {
		speakLine('reply', conversation.getReply().text);
		conversation.startCounterpartTurn();
		replyWindow.setLatencyMs(0);
		consecutivePromptCount = 0;
		fields.hint = null;
		startFalseEndpointTimer();
	}

	function startFalseEndpointTimer() {
		callTimers.startTimer('falseEndpoint', FALSE_ENDPOINT_WINDOW_MS, createHandler(confirmEndOfTurn));
	}

	function confirmEndOfTurn() {
		turnEndCause = null;
	}

	// 'paused' and 'ended'

	function pauseCall(reason) {
		isReplyDueOnResume = isInState('idle', ...WAITING_STATES);
		stopListening();
		enterState('paused');
		consecutivePromptCount = 0;
		fields.pause = { reason, deadlineMs: clock.now() + MAX_PAUSE_DURATION_MS };
		const expirePause = () => endCall({ hasPauseExpired: true });
		stateTimers.startTimer('pauseLimit', MAX_PAUSE_DURATION_MS, createHandler(expirePause));
	}

	// Timers and the monotonic clock can stop in the background, so the deadline is wall time.
	function isPauseOverdue() {
		return isInState('paused') && clock.now() > fields.pause.deadlineMs;
	}

	function resumeCall() {
		if (isPauseOverdue()) {
			endCall();
		} else if (isReplyDueOnResume) {
			awaitCounterpart();
		} else {
			speakLine('repetition', conversation.getLastLine().text);
		}
	}

	function endCall({ error = null, hasPauseExpired = isPauseOverdue() } = {}) {
		endCause = { error, hasPauseExpired };
		stopListening();
		enterState('ended');
		callTimers.cancelAllTimers();
		fields.hint = null;
		if (!error) {
			conversation.retryFailedRequests();
		}
	}

	/** The result waits for the transcripts in flight, each of which has a timeout. */
	function advanceClosing() {
		const isTranscribing = conversation.listUnansweredSegments().some(({ status }) => status === 'sent');
		if (fields.result === null && !isTranscribing) {
			conversation.saveRemainingTurns();
			const outcome = endCause.error ? 'failed' : 'completed';
			fields.result = { outcome, durationMs: getElapsedMs(), ...endCause };
		}
	}

	// Assistance and options

	function countHint() {
		fields.hintCount += 1;
		conversation.countHint();
	}

	/** A hint counts once it is shown. One that arrives after the counterpart's next line is dropped. */
	async function requestHint() {
		const loadingHint = { isLoading: true, text: null, sentence: null };
		fields.hint = loadingHint;
		const { text, sentence = null } = await requests
			.requestSuggestion(conversation.getHistory())
			.catch((error) => {
				onError(error);
				return { text: FALLBACK_HINTS[fields.hintCount % FALLBACK_HINTS.length] };
			});
		if (fields.hint === loadingHint) {
			fields.hint = { isLoading: false, text, sentence };
			countHint();
			advanceCall();
		}
	}

	function recordLookup({ italian, english, example }) {
		const contextLine = conversation.getLastLine()?.text ?? null;
		const otherLookups = fields.lookups.filter((lookup) => lookup.english !== english);
		fields.lookups = [...otherLookups, { italian, english, example, contextLine }];
		countHint();
	}

	/** A line that needs an answer starts again on release. A silence prompt or a filler line is dropped. */
	function holdCall() {
		fields.isHeld = true;
		consecutivePromptCount = 0;
		callTimers.cancelTimer('falseEndpoint');
		if (isInState('counterpartSpeaking') && lineType !== 'prompt') {
			voice.requeueLine();
		} else {
			voice.stopLine();
		}
	}

	/** The sheet's microphone may still be closing, and the end of a phrase that it played may still be audible. */
	function releaseHold() {
		fields.isHeld = false;
		capture.closeMicrophone();
		lineEndMs = getElapsedMs();
		if (getCommandAvailability().canContinueTurn) {
			startFalseEndpointTimer();
		}
	}

	function setHeld(isHeld) {
		if (isHeld && !fields.isHeld) {
			holdCall();
		} else if (!isHeld && fields.isHeld) {
			releaseHold();
		}
	}

	function setTurnMode(turnMode) {
		fields.turnMode = turnMode;
		if (isInState('awaitingReply') && !capture.isSpeechOpen()) {
			isListening = isAutomatic();
		}
	}

	return {
		getSnapshot: () => snapshot,
		subscribe: emitter.subscribe,
		getElapsedMs,
		isDebriefAvailable,
		startCall: createHandler(
			() => awaitCounterpart(),
			() => isInState('idle')
		),
		endCall: createHandler(
			() => endCall(),
			() => !isInState('ended')
		),
		pauseCall: createHandler(
			() => pauseCall('requested'),
			() => isInState('idle', ...RUNNING_STATES)
		),
		resumeCall: createHandler(resumeCall, ({ canResume }) => canResume),
		checkPauseExpiry: createHandler(() => endCall(), isPauseOverdue),
		checkNetwork: createHandler(handleConnectivityChange),
		startTurn: createHandler(startListening, ({ canStartTurn }) => canStartTurn),
		finishTurn: createHandler(
			() => finishUserTurn('command'),
			({ canFinishTurn }) => canFinishTurn
		),
		continueTurn: createHandler(continueUserTurn, ({ canContinueTurn }) => canContinueTurn),
		interruptCounterpart: createHandler(interruptCounterpart, ({ canInterrupt }) => canInterrupt),
		repeatLastLine: createHandler(
			() => speakLine('slowRepetition', conversation.getLastLine().text),
			({ canRepeatLine }) => canRepeatLine
		),
		requestHint: createHandler(requestHint, ({ canRequestHint }) => canRequestHint && fields.hint === null),
		recordLookup: createHandler(recordLookup, () => !isInState('ended')),
		setMuted: createHandler((isMuted) => Object.assign(fields, { isMuted })),
		setHeld: createHandler(setHeld),
		setTranslating: createHandler((isTranslating) => Object.assign(fields, { isTranslating })),
		setTurnMode: createHandler(setTurnMode),
	};
}
