import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { hasAiConsent } from '../../domain/account/profile.js';
import { startAnswerCapture } from '../../domain/audio/answerCapture.js';
import { encodeWavBase64 } from '../../domain/audio/wav.js';
import { countWords } from '../../domain/text/normalizer.js';
import { useAppStateListener } from '../useAppStateListener.js';
import { useIsOnline } from '../useIsOnline.js';
import { useProfile } from '../useProfile.js';
import { useMicrophoneLevel } from './useMicrophoneLevel.js';

const DEFAULT_START_TIMEOUT_MS = 10_000;
const END_OF_ANSWER_TIMEOUT_MS = 1800;
const REASONS_BY_ERROR_CODE = { 'permission-denied': 'noEntitlement', 'resource-exhausted': 'quotaReached' };

/** Returns why answers cannot be transcribed now: 'offline', 'noEntitlement' or 'noConsent'. Otherwise null. */
function useSelfCheckReason() {
	const isOnline = useIsOnline();
	const { accessStatus } = useEntitlement();
	const { profile } = useProfile();

	if (!isOnline) {
		return 'offline';
	}
	// An 'unverified' entitlement may be a subscriber's: paidApi verifies it when the server refuses the request.
	if (accessStatus === 'inactive') {
		return 'noEntitlement';
	}
	return hasAiConsent(profile) ? null : 'noConsent';
}

/**
 * Captures and transcribes one spoken answer. It is cancelled when the screen is left, or when the app is
 * backgrounded before the answer has ended.
 * `language` is 'en' or 'it'. `status` is 'idle', 'opening', 'awaitingSpeech', 'speaking' or 'transcribing'.
 * `lastOutcome` is the outcome of the latest capture, until the next one starts or `cancelCapture` is called.
 */
export function useAnswerCapture({ language = 'en' } = {}) {
	const { clock, microphone, speech } = useServices();
	const navigation = useNavigation();
	const { paidApi } = useEntitlement();
	const selfCheckReason = useSelfCheckReason();
	const { audioLevel, setAudioLevel } = useMicrophoneLevel();
	const [status, setStatus] = useState('idle');
	const [lastOutcome, setLastOutcome] = useState(null);
	const activeCaptureRef = useRef(null);
	const isBackgroundedRef = useRef(false);
	// Unlike `navigation.isFocused()`, it is also false after a sheet on the focused screen has unmounted.
	const isFocusedRef = useRef(navigation.isFocused());

	/** Await the result before playing speech: on iOS, output is inaudible until the microphone has closed. */
	const cancelCapture = useCallback(() => {
		const capture = activeCaptureRef.current;
		activeCaptureRef.current = null;
		capture?.cancelCapture();
		setStatus('idle');
		setLastOutcome(null);
		return capture?.result;
	}, []);

	useFocusEffect(
		useCallback(() => {
			isFocusedRef.current = true;
			return () => {
				isFocusedRef.current = false;
				cancelCapture();
			};
		}, [cancelCapture])
	);
	useAppStateListener((state) => {
		isBackgroundedRef.current = state === 'background';
		if (isBackgroundedRef.current && status !== 'transcribing') {
			cancelCapture();
		}
	});

	async function transcribeAnswer(answer) {
		if (selfCheckReason) {
			return { ...answer, transcript: null, selfCheckReason };
		}
		setStatus('transcribing');
		try {
			const { text } = await paidApi.transcribe({ audio: encodeWavBase64(answer.samples), language });
			// An Italian filler such as "allora" can be the word that the user wants translated.
			const isEmpty = language === 'en' ? countWords(text) === 0 : text === '';
			return isEmpty ? { outcome: 'noSpeech' } : { ...answer, transcript: text, selfCheckReason: null };
		} catch (error) {
			const reason = REASONS_BY_ERROR_CODE[error.code] ?? 'transcriptionFailed';
			return { ...answer, transcript: null, selfCheckReason: reason };
		}
	}

	/**
	 * Resolves with `{ outcome: 'noSpeech' | 'cancelled' | 'microphoneFailed' }` or
	 * `{ outcome: 'answered', transcript, selfCheckReason, samples, latencyMs, speakingMs, pauseCount }`.
	 * `transcript` is null exactly when `selfCheckReason` is not. An English answer of fillers alone is 'noSpeech'.
	 */
	async function captureAnswer({
		startTimeoutMs = DEFAULT_START_TIMEOUT_MS,
		endOfAnswerTimeoutMs = END_OF_ANSWER_TIMEOUT_MS,
	} = {}) {
		// A caller that first awaits a spoken prompt or the permission can get here after the user has left.
		if (isBackgroundedRef.current || !isFocusedRef.current) {
			return { outcome: 'cancelled' };
		}
		cancelCapture();
		setAudioLevel(0);
		// There is no echo cancellation, so the detector would treat the phone's own speech as the answer.
		speech.stopUtterance();
		const capture = startAnswerCapture({
			microphone,
			clock,
			startTimeoutMs,
			endOfAnswerTimeoutMs,
			onStatusChange: setStatus,
			onLevel: setAudioLevel,
		});
		activeCaptureRef.current = capture;
		const isCancelled = () => activeCaptureRef.current !== capture;

		const result = await capture.result;
		const answer = result.outcome === 'answered' && !isCancelled() ? await transcribeAnswer(result) : result;
		if (isCancelled()) {
			return { outcome: 'cancelled' };
		}
		activeCaptureRef.current = null;
		setStatus('idle');
		setLastOutcome(answer.outcome);
		return answer;
	}

	return {
		status,
		audioLevel,
		lastOutcome,
		selfCheckReason,
		captureAnswer,
		cancelCapture,
		finishCapture: () => activeCaptureRef.current?.finishCapture(),
	};
}
