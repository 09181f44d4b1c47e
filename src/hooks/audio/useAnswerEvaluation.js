import { useCallback, useRef, useState } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';

const IDLE_STATE = { status: 'idle', evaluation: null, error: null };

/**
 * Asks the server whether an answer is relevant and correct. `status` is 'idle', 'pending', 'done' or 'failed',
 * and `evaluation` is the response of `evaluateAnswer`. A newer request or `clearEvaluation` discards a pending one.
 */
export function useAnswerEvaluation() {
	const { paidApi } = useEntitlement();
	const [state, setState] = useState(IDLE_STATE);
	const revisionRef = useRef(0);

	/** Resolves with the evaluation, or with null when the request failed or was discarded. */
	async function requestEvaluation(request) {
		revisionRef.current += 1;
		const revision = revisionRef.current;
		setState({ ...IDLE_STATE, status: 'pending' });
		const nextState = await paidApi.evaluateAnswer(request).then(
			(evaluation) => ({ status: 'done', evaluation, error: null }),
			(error) => ({ status: 'failed', evaluation: null, error })
		);
		if (revision !== revisionRef.current) {
			return null;
		}
		setState(nextState);
		return nextState.evaluation;
	}

	const clearEvaluation = useCallback(() => {
		revisionRef.current += 1;
		setState(IDLE_STATE);
	}, []);

	return { ...state, requestEvaluation, clearEvaluation };
}
