// Runs the command in the arguments with the Firebase emulators: those of `npm run dev` when it is running,
// otherwise its own.
import { quote } from 'shell-quote';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig.js';
import { isPortOpen, runProcess } from './processes.js';

const [command, ...args] = process.argv.slice(2);

function runWithRunningEmulators() {
	return runProcess(command, args, {
		env: {
			GCLOUD_PROJECT: PROJECT_ID,
			FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
			FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
		},
	});
}

function runWithNewEmulators() {
	return runProcess('firebase', [
		'emulators:exec',
		'--config=firebase.dev.json',
		`--project=${PROJECT_ID}`,
		'--log-verbosity=SILENT',
		quote([command, ...args]),
	]);
}

const areEmulatorsRunning = await isPortOpen(EMULATOR_PORTS.functions);
process.exitCode = await (areEmulatorsRunning ? runWithRunningEmulators() : runWithNewEmulators());
