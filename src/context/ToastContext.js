import { createContext, useContext, useEffect, useState } from 'react';
import ErrorBanner from '../components/ui/ErrorBanner.js';
import ToastOverlay from '../components/ui/ToastOverlay.js';
import { useServices } from './ServicesContext.js';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
	const { clock } = useServices();
	const [message, setMessage] = useState(null);

	useEffect(() => {
		if (message === null) {
			return undefined;
		}
		const timerId = clock.setTimeout(() => setMessage(null), TOAST_DURATION_MS);
		return () => clock.clearTimeout(timerId);
	}, [clock, message]);

	return (
		<ToastContext value={setMessage}>
			{children}
			{message && (
				<ToastOverlay>
					<ErrorBanner message={message} />
				</ToastOverlay>
			)}
		</ToastContext>
	);
}

/** Returns `showErrorToast(message)`, for a failure that has no place of its own on the screen. */
export function useErrorToast() {
	return useContext(ToastContext);
}
