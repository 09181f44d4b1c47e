import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Tracks an action that the user starts. `runAction` does nothing while the action is pending. */
export function useAsyncAction(action) {
	const { errorReporter } = useServices();
	const [state, setState] = useState({ isPending: false, error: null });
	const isPendingRef = useRef(false);

	async function runAction(...args) {
		if (isPendingRef.current) {
			return;
		}
		isPendingRef.current = true;
		setState({ isPending: true, error: null });
		try {
			await action(...args);
			setState({ isPending: false, error: null });
		} catch (error) {
			setState({ isPending: false, error });
			errorReporter.reportError(error);
		} finally {
			isPendingRef.current = false;
		}
	}

	return { ...state, runAction };
}
