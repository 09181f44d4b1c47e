// Starts the Firebase emulators and the Expo server with the development entry points.
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig.js';
import { EXPO_PORT, EXPO_URL, startExpo } from './expoServer.js';
import { isPortOpen, startProcess, stopProcess, waitForPort } from './processes.js';

const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const DATA_DIRECTORY = 'dev/.emulator-data';
const READY_LOG_MARKER = 'All emulators ready';
const DEBUG_LOG_MARKER = '"severity":"DEBUG"';

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;

function writeLanConfig() {
	const config = JSON.parse(readFileSync(CONFIG_PATH, 'utf8'));
	for (const emulatorName of Object.keys(EMULATOR_PORTS)) {
		config.emulators[emulatorName].host = '0.0.0.0';
	}
	writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
	return LAN_CONFIG_PATH;
}

function startEmulators() {
	const args = [
		'emulators:start',
		`--config=${isLan ? writeLanConfig() : CONFIG_PATH}`,
		`--project=${PROJECT_ID}`,
		'--log-verbosity=QUIET',
		`--export-on-exit=${DATA_DIRECTORY}`,
		...(existsSync(DATA_DIRECTORY) ? [`--import=${DATA_DIRECTORY}`] : []),
	];
	// In its own process group it receives one SIGINT, from stopProcess. A second one would abort the export.
	return startProcess('firebase', args, { detached: true, stdio: ['ignore', 'pipe', 'inherit'] });
}

/** Omits the debug entry that firebase-functions writes for every request. Resolves once the emulators are ready. */
function forwardOutput(emulators) {
	return new Promise((resolve) => {
		createInterface({ input: emulators.stdout }).on('line', (line) => {
			if (!line.includes(DEBUG_LOG_MARKER)) {
				console.log(line);
			}
			if (line.includes(READY_LOG_MARKER)) {
				resolve();
			}
		});
	});
}

function describeProvider(variableName) {
	return process.env[variableName] ?? `fake (set ${variableName} for a real one)`;
}

function printSummary() {
	console.log(`
Sciolto is running. Ctrl-C stops everything.

  Browser preview   ${EXPO_URL}
  Phone             ${isLan ? 'open the development build on this network' : 'npm run ios, or restart with: npm run dev -- --lan'}
  Developer menu    the yellow handle on the right edge of the app

  Firebase          emulators of ${PROJECT_ID}, on ${isLan ? 'every interface' : LOOPBACK_HOST}
  Language model    ${describeProvider('LANGUAGE_MODEL_BASE_URL')}
  Transcriber       ${describeProvider('TRANSCRIBER_BASE_URL')}
  Store billing     fake
`);
}

for (const port of [...Object.values(EMULATOR_PORTS), EXPO_PORT]) {
	if (await isPortOpen(port)) {
		console.error(`Port ${port} is in use. Stop the process that listens on it, then run this again.`);
		process.exit(1);
	}
}

const emulators = startEmulators();
const childProcesses = [emulators];
const stopRequest = Promise.race([
	...['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => new Promise((resolve) => process.on(signal, resolve))),
	once(emulators, 'exit'),
]);

/** Resolves when Expo exits. */
async function runExpo() {
	const expo = startExpo({ isLan, stdio: 'inherit' });
	childProcesses.push(expo);
	await Promise.all([waitForPort(EXPO_PORT, expo).then(printSummary), once(expo, 'exit')]);
}

try {
	// Expo starts second, because a sign-in fails until the emulators have loaded the functions.
	const areEmulatorsReady = await Promise.race([
		forwardOutput(emulators).then(() => true),
		stopRequest.then(() => false),
	]);
	if (areEmulatorsReady) {
		await Promise.race([runExpo(), stopRequest]);
	}
} finally {
	await Promise.all(childProcesses.map(stopProcess));
}
process.exit(childProcesses.some((childProcess) => childProcess.exitCode > 0) ? 1 : 0);
