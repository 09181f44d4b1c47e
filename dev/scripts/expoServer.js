import { LOOPBACK_HOST } from '../emulatorConfig.js';
import { isPortOpen, startProcess, stopProcess, waitForPort } from './processes.js';

export const EXPO_PORT = 8081;
export const EXPO_URL = `http://${LOOPBACK_HOST}:${EXPO_PORT}`;

export function startExpo({ isLan, stdio }) {
	return startProcess('expo', ['start', 'dev', `--port=${EXPO_PORT}`, isLan ? '--lan' : '--localhost'], {
		stdio,
		env: {
			// Expo listens on "localhost", which must be the same address as LOOPBACK_HOST.
			NODE_OPTIONS: '--dns-result-order=ipv4first',
			NODE_ENV: 'development',
			EXPO_PUBLIC_HAS_LANGUAGE_MODEL: String(Boolean(process.env.LANGUAGE_MODEL_BASE_URL)),
			EXPO_PUBLIC_HAS_TRANSCRIBER: String(Boolean(process.env.TRANSCRIBER_BASE_URL)),
		},
	});
}

/** Starts the Expo server unless `npm run dev` is running. Resolves with the function that stops what it started. */
export async function ensureExpoServer() {
	if (await isPortOpen(EXPO_PORT)) {
		return async () => {};
	}
	const expo = startExpo({ isLan: false, stdio: ['ignore', 'ignore', 'inherit'] });
	await waitForPort(EXPO_PORT, expo);
	return () => stopProcess(expo);
}
