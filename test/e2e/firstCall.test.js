import { launchBrowser, openApp } from '../../dev/screenshots/browserApp.js';
import { ensureExpoServer } from '../../dev/scripts/expoServer.js';
import { callFunction } from '../emulators/support/emulatorClient.js';

// The first request makes Metro build the whole bundle.
const TEST_TIMEOUT_MS = 480_000;
// Longer than every attempt at the greeting, the transcription and the reply together.
const REPLY_TIMEOUT_MS = 180_000;
const USER_LINE = 'Good morning. It depends of the volume. Shall we start?';
const CALLABLE_NAMES = [
	'createSignInToken',
	'verifyEntitlement',
	'generateScenario',
	'nextTurn',
	'transcribe',
	'buildDebrief',
];

let browser;
let stopExpoServer;

/** The emulator starts a function at its first request, even a rejected one. That can exceed the app's timeouts. */
async function startCallables() {
	for (const name of CALLABLE_NAMES) {
		await Promise.allSettled([callFunction(name)]);
	}
}

beforeAll(async () => {
	stopExpoServer = await ensureExpoServer();
	await startCallables();
	browser = await launchBrowser();
}, TEST_TIMEOUT_MS);

afterAll(async () => {
	await browser?.close();
	await stopExpoServer?.();
});

async function pressInOrder(app, texts) {
	for (const text of texts) {
		await app.pressText(text);
	}
}

function completeFirstRun(app) {
	return pressInOrder(app, [
		'Continua',
		'SaaS',
		'Commerciale',
		'Avanti',
		'Avanti',
		'Negoziazione',
		'Avanti',
		'Avanti',
		'Accetto, attiva il microfono',
		'Usa questa voce',
	]);
}

function startTrial(app) {
	return pressInOrder(app, ['Inizia una call', 'Inizia la prova gratuita']);
}

function isReplyToUserLine(response) {
	return (
		response.url().endsWith('/nextTurn') && response.ok() && response.request().postData().includes(USER_LINE)
	);
}

/** The call runs in real time, so this waits for a response, not for a screen state that lasts seconds. */
async function completeCall(app) {
	await pressInOrder(app, ['Inizia una call', 'Genera per me', 'Chiama Sam']);
	await app.fillField('Line to speak', USER_LINE);
	await Promise.all([
		app.page.waitForResponse(isReplyToUserLine, { timeout: REPLY_TIMEOUT_MS }),
		app.pressText('Speak'),
	]);
	await pressInOrder(app, ['+2 min', 'Termina']);
}

describe('The app in Chromium, over the emulators', () => {
	it(
		'says that speech and replies are simulated',
		async () => {
			const app = await openApp(browser);

			await app.waitForText('Continua');

			expect(await app.page.innerText('body')).toContain('Speech and replies are simulated');
		},
		TEST_TIMEOUT_MS
	);

	it(
		'goes from Welcome to a debrief that corrects what the user said',
		async () => {
			const app = await openApp(browser);
			await completeFirstRun(app);
			await startTrial(app);

			await completeCall(app);

			await app.waitForText('Salva nei ripassi');
			expect(await app.page.innerText('body')).toContain('It depends on the volume.');
		},
		TEST_TIMEOUT_MS
	);
});
