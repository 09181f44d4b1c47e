import { dialCall, fillCallTime, speakLine, startCall } from '../callSteps.js';
import { lengthenScenarios } from '../longText.js';

const OPENING_LINE = 'Good morning, I am calling about the renewal of your contract.';

async function logInSubscriber(app) {
	await lengthenScenarios(app);
	await app.logIn('subscriber');
}

async function failNextTurn(app, code) {
	await app.callService('transport', 'setFault', 'nextTurn', { code });
	await app.callService('microphone', 'speakLine', 'Can you hear me?');
	await app.waitForText('Torna alla Home');
}

export async function captureConversation(app) {
	await logInSubscriber(app);
	await app.callService('transport', 'setFault', 'nextTurn', { delayMs: 4500 });
	await dialCall(app);
	await app.captureScreenshot('call-connecting');

	await app.waitForText('Tocca a te');
	await fillCallTime(app, 60_000);
	await app.callService('microphone', 'speakLine', OPENING_LINE, { durationMs: 20_000 });
	await app.waitForText('Ho finito');
	await app.captureScreenshot('call-user', { delayMs: 200 });

	await app.pressText('Ho finito');
	await app.captureScreenshot('call-waiting');

	await app.waitForText('Sta parlando');
	await app.captureScreenshot('call-counterpart');

	await fillCallTime(app, 120_000);
	await app.waitForText('Tocca a te');
	await app.captureScreenshot('call-reply-window');

	await app.pressText('Muto');
	await app.waitForText('Microfono spento');
	await app.captureScreenshot('call-muted');

	await app.pressText('Spunto');
	await app.pressText('Muto');
	await app.waitForText(/^Tocca a te · /);
	await app.captureScreenshot('call-hint');

	await app.callService('appState', 'setState', 'background');
	await app.captureScreenshot('call-paused');
}

export async function captureShortCall(app) {
	await logInSubscriber(app);
	await startCall(app);
	await fillCallTime(app, 45_000);
	await app.callService('transport', 'setFault', 'transcribe', { delayMs: 11_000 });
	await app.callService('microphone', 'speakLine', OPENING_LINE);
	await app.page.waitForTimeout(1500);
	await app.pressText('Termina');
	await app.captureScreenshot('call-end-confirm');

	await app.pressText('Termina senza debrief');
	await app.captureScreenshot('call-closing');

	await app.waitForText('Call troppo breve');
	await app.captureScreenshot('call-abandoned');
}

export async function captureFailedCall(app) {
	await logInSubscriber(app);
	await startCall(app);
	await speakLine(app, 'Good morning.');
	await failNextTurn(app, 'unavailable');
	await app.captureScreenshot('call-failed');

	await app.callService('transport', 'setFault', 'nextTurn', null);
	await app.pressText(/^Richiama /);
	await app.waitForText('Tocca a te');
	await fillCallTime(app, 120_000);
	await failNextTurn(app, 'resource-exhausted');
	await app.captureScreenshot('call-quota');
}
