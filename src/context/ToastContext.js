import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import ErrorBanner from '../components/ui/ErrorBanner.js';
import ToastOverlay from '../components/ui/ToastOverlay.js';
import { useServices } from './ServicesContext.js';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
	const { clock, errorReporter } = useServices();
	const [message, setMessage] = useState(null);

	const showErrorToast = useCallback(
		(nextMessage, error) => {
			setMessage(nextMessage);
			if (error) {
				errorReporter.reportError(error);
			}
		},
		[errorReporter]
	);

	useEffect(() => {
		if (message === null) {
			return undefined;
		}
		const timerId = clock.setTimeout(() => setMessage(null), TOAST_DURATION_MS);
		return () => clock.clearTimeout(timerId);
	}, [clock, message]);

	return (
		<ToastContext value={showErrorToast}>
			{children}
			{message && (
				<ToastOverlay>
					<ErrorBanner message={message} />
				</ToastOverlay>
			)}
		</ToastContext>
	);
}

/**
 * Returns `showErrorToast(message, error)`, for a failure that the screen does not show itself.
 * The optional `error` goes to the error reporter.
 */
export function useErrorToast() {
	return useContext(ToastContext);
}
