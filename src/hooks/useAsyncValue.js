import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

const LOADING_STATE = { isLoading: true, value: null, error: null };

/** Calls `loadValue` on mount and after each `reloadValue()`. The result of a superseded attempt is discarded. */
export function useAsyncValue(loadValue) {
	const { errorReporter } = useServices();
	const [state, setState] = useState(LOADING_STATE);
	const [attemptCount, setAttemptCount] = useState(1);
	const startAttempt = useEffectEvent(loadValue);

	useEffect(() => {
		let isCurrent = true;
		startAttempt().then(
			(value) => isCurrent && setState({ isLoading: false, value, error: null }),
			(error) => isCurrent && setState({ isLoading: false, value: null, error })
		);
		return () => {
			isCurrent = false;
		};
	}, [attemptCount]);

	useEffect(() => {
		if (state.error) {
			errorReporter.reportError(state.error);
		}
	}, [errorReporter, state.error]);

	function reloadValue() {
		setState(LOADING_STATE);
		setAttemptCount(attemptCount + 1);
	}

	return { ...state, reloadValue };
}
