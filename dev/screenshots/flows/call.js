import { dialCall, advanceCallTime, speakLine, startCall } from '../callSteps.js';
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
	await advanceCallTime(app, 60_000);
	await app.callService('microphone', 'speakLine', OPENING_LINE, { durationMs: 20_000 });
	await app.waitForText('Ho finito');
	await app.captureScreenshot('call-user', { delayMs: 200 });

	await app.pressText('Ho finito');
	await app.waitForText(OPENING_LINE);
	await app.captureScreenshot('call-waiting');

	await app.waitForText('Sta parlando');
	await app.captureScreenshot('call-counterpart');

	await advanceCallTime(app, 120_000);
	await app.waitForText('Tocca a te');
	await app.captureScreenshot('call-reply-window');

	await app.pressText('Muto');
	await app.waitForText('Microfono spento');
	await app.captureScreenshot('call-muted');

	await app.callService('appState', 'setState', 'background');
	await app.captureScreenshot('call-paused');
}

export async function captureShortCall(app) {
	await logInSubscriber(app);
	await startCall(app);
	await advanceCallTime(app, 45_000);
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
	await advanceCallTime(app, 120_000);
	await failNextTurn(app, 'resource-exhausted');
	await app.captureScreenshot('call-quota');
}

export async function captureTurnTaking(app) {
	await logInSubscriber(app);
	await startCall(app);
	await app.callService('microphone', 'speakLine', OPENING_LINE, { durationMs: 2000 });
	await app.waitForText('Non avevo finito');
	await app.captureScreenshot('call-false-endpoint', { delayMs: 200 });

	await app.waitForText('Tocca a te');
	await app.callService('microphone', 'setBackgroundSound', 'secondVoice');
	await app.callService('microphone', 'speakLine', 'I see your point.', { durationMs: 2000 });
	await app.waitForText('Attivali');
	await app.captureScreenshot('call-manual-offer');

	await app.callService('microphone', 'setBackgroundSound', 'quietRoom');
	await app.waitForText('Sta parlando');
	await app.pressText('Attivali');
	await app.pressText('Opzioni');
	await app.captureScreenshot('call-options');

	await app.pressText('Torna alla call');
	await app.pressText('Ripeti');
	await app.pressText('Prendi la parola');
	await app.captureScreenshot('call-manual');
}

export async function captureNetworkFaults(app) {
	await logInSubscriber(app);
	await startCall(app);
	await speakLine(app, 'Good morning.');
	await advanceCallTime(app, 120_000);
	await app.callService('network', 'setOnline', false);
	await app.callService('microphone', 'speakLine', OPENING_LINE, { durationMs: 2000 });
	await app.waitForText('Call in pausa');
	await app.captureScreenshot('call-offline');

	await app.callService('transport', 'setFault', 'transcribe', { delayMs: 6000, code: 'unavailable' });
	await app.callService('network', 'setOnline', true);
	await app.pressText('Riprendi la call');
	await app.waitForText(/^La risposta tarda/);
	await app.captureScreenshot('call-late-reply');

	await app.waitForText('Vai al debrief');
	await app.captureScreenshot('call-failed-transcription');

	await app.callService('transport', 'setFault', 'transcribe', { code: 'unavailable' });
	await app.pressText('Vai al debrief');
	await app.waitForText('Riprova');
	await app.captureScreenshot('debrief-pending-speech');

	await app.pressText('Continua senza la parte mancante');
	await app.waitForText('Rifai la call');
	await app.captureScreenshot('debrief-missing-speech');

	await app.pressText('Trascrizione');
	await app.captureScreenshot('debrief-missing-speech-transcript');
}
