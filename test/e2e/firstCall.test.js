import { launchBrowser, openApp } from '../../dev/screenshots/browserApp.js';
import { ensureExpoServer } from '../../dev/scripts/expoServer.js';

// The first request makes Metro build the whole bundle.
const TEST_TIMEOUT_MS = 480_000;

let browser;
let stopExpoServer;

beforeAll(async () => {
	stopExpoServer = await ensureExpoServer();
	browser = await launchBrowser();
});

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

async function queueLineInDeveloperMenu(app, line) {
	await app.pressText('Developer menu');
	await app.fillField('Line for the fake microphone', line);
	await app.pressText('Speak');
}

async function holdCall(app) {
	await pressInOrder(app, ['Inizia una call', 'Genera per me', 'Chiama Sam']);
	await app.waitForText('Ho finito');
	await app.waitForText('Sta parlando');
	await pressInOrder(app, ['Developer menu', '+2 minutes', 'Termina']);
}

describe('The app in Chromium, over the emulators', () => {
	it(
		'goes from Welcome to a debrief that corrects what the user said',
		async () => {
			const app = await openApp(browser);
			await completeFirstRun(app);
			await startTrial(app);
			await queueLineInDeveloperMenu(app, 'Good morning. It depends of the volume. Shall we start?');

			await holdCall(app);

			await app.waitForText('Salva nei ripassi');
			expect(await app.page.innerText('body')).toContain('It depends on the volume.');
		},
		TEST_TIMEOUT_MS
	);
});
