import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { LOOPBACK_HOST } from '../emulatorConfig.js';

const POLL_INTERVAL_MS = 250;

// These keep the Firebase and Expo command-line tools from making requests outside this computer.
const OFFLINE_ENVIRONMENT = {
	METADATA_SERVER_DETECTION: 'none',
	FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
	npm_config_offline: 'true',
	NO_UPDATE_NOTIFIER: '1',
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_UNSTABLE_HEADLESS: '1',
};

export function startProcess(command, args, { env, ...options } = {}) {
	return spawn(command, args, {
		stdio: 'inherit',
		env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
		...options,
	});
}

/** Resolves with the exit code. */
export async function runProcess(command, args, options) {
	const [exitCode] = await once(startProcess(command, args, options), 'exit');
	return exitCode ?? 1;
}

function isRunning(childProcess) {
	return childProcess.exitCode === null && childProcess.signalCode === null;
}

export async function stopProcess(childProcess) {
	if (isRunning(childProcess)) {
		childProcess.kill('SIGINT');
		await once(childProcess, 'exit');
	}
}

export function isPortOpen(port) {
	return new Promise((resolve) => {
		const socket = connect(port, LOOPBACK_HOST);
		socket.once('error', () => resolve(false));
		socket.once('connect', () => {
			socket.destroy();
			resolve(true);
		});
	});
}

export async function waitForPort(port, childProcess) {
	while (!(await isPortOpen(port))) {
		if (!isRunning(childProcess)) {
			throw new Error(`${childProcess.spawnfile} exited before it opened port ${port}`);
		}
		await waitForDelay(POLL_INTERVAL_MS);
	}
}
