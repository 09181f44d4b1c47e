import { useCallback, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

const IDLE_STATE = { status: 'idle', response: null, error: null };

/**
 * Tracks the latest call of `sendRequest`. `status` is 'idle', 'pending', 'done' or 'failed'.
 * A newer request or `clearRequest` discards a pending one.
 */
export function useLatestRequest(sendRequest) {
	const { errorReporter } = useServices();
	const [state, setState] = useState(IDLE_STATE);
	const revisionRef = useRef(0);

	/** Resolves with the response, or with null when the request failed or was discarded. */
	async function startRequest(request) {
		revisionRef.current += 1;
		const revision = revisionRef.current;
		setState({ ...IDLE_STATE, status: 'pending' });
		const nextState = await sendRequest(request).then(
			(response) => ({ status: 'done', response, error: null }),
			(error) => {
				errorReporter.reportError(error);
				return { status: 'failed', response: null, error };
			}
		);
		if (revision !== revisionRef.current) {
			return null;
		}
		setState(nextState);
		return nextState.response;
	}

	const clearRequest = useCallback(() => {
		revisionRef.current += 1;
		setState(IDLE_STATE);
	}, []);

	return { ...state, startRequest, clearRequest };
}
