import { randomUUID } from 'node:crypto';
import { encodeWav } from '../../../src/domain/audio/wav.js';
import { buildSave } from '../../../src/domain/records/changes.js';
import { DAY_MS } from '../../../src/domain/time/units.js';
import { buildCall, buildMetrics, buildProfile } from '../../../test/support/recordBuilders.js';
import { planSampleEndedCall, SAMPLE_AUDIO_PATH } from '../../sampleData/sampleEndedCall.js';
import { LONG_SCENARIO_FIELDS } from '../longText.js';

const OPENING_LINE = 'Good morning. I am calling about the renewal.';
const CLOSING_LINES = [
	'I see your point. If you sign for two years, I can offer eight percent.',
	'I agree with you. We could include a training session for your team.',
	'Our customers save about ten hours a week. Shall we speak again on Thursday to confirm?',
];
const FLAWED_LINES = [
	OPENING_LINE,
	'I see. Can you explain me the problem?',
	'Ehm, I understand. It depends of the volume. Is important to plan it now.',
];
const PRACTICE_PHRASES = ['I agree with you.', 'I will send you the information.'];

async function logInAfterCall(app, callOptions, extraChanges = []) {
	const previousCall = buildCall({
		startedAt: new Date(Date.now() - DAY_MS).toISOString(),
		metrics: buildMetrics({ wpm: 104, hesitations: 9, avgLatencyMs: 2200 }),
	});
	const scenarioFields = { practicePhrases: PRACTICE_PHRASES, ...(app.hasLongText && LONG_SCENARIO_FIELDS) };
	await app.logIn('newSubscriber', [
		buildSave('calls', previousCall),
		...planSampleEndedCall({ ...callOptions, scenarioFields, createId: randomUUID }),
		...extraChanges,
	]);
	await app.callService('recordings', 'saveRecording', SAMPLE_AUDIO_PATH, encodeWav(new Int16Array()));
}

async function openDebrief(app, lines = [...FLAWED_LINES, ...CLOSING_LINES]) {
	await logInAfterCall(app, { lines });
	await app.pressText('Una call aspetta il suo debrief');
}

export async function captureDebrief(app) {
	await openDebrief(app);
	await app.waitForText('Rifai la call');
	await app.captureScreenshot('debrief');

	await app.scrollToText('Le frasi dei tuoi ripassi');
	await app.captureScreenshot('debrief-mistakes');

	await app.pressText('Non l’ho detto');
	await app.captureScreenshot('debrief-dismiss-confirm');

	await app.pressText('Annulla');
	await app.pressText('Strategia');
	await app.captureScreenshot('debrief-strategy');

	await app.pressText('Trascrizione');
	await app.captureScreenshot('debrief-transcript');
}

export async function captureDebriefRequest(app) {
	await app.callService('transport', 'setFault', 'buildDebrief', { code: 'unavailable' });
	await openDebrief(app);
	await app.waitForText('Riprova');
	await app.captureScreenshot('debrief-error');

	await app.callService('transport', 'setFault', 'buildDebrief', { delayMs: 40_000 });
	await app.pressText('Riprova');
	await app.captureScreenshot('debrief-processing');
}

export async function captureBlockedDebrief(app) {
	const consentWithdrawal = buildSave('profiles', buildProfile({ aiConsentVersion: null }));
	await app.callService('transport', 'setFault', 'buildDebrief', { code: 'permission-denied' });
	await logInAfterCall(app, { lines: FLAWED_LINES }, [consentWithdrawal]);
	await app.pressText('Una call aspetta il suo debrief');
	await app.captureScreenshot('debrief-consent');

	await app.pressText('Leggi e dai il consenso');
	await app.pressText('Accetto');
	await app.waitForText('Vedi gli abbonamenti');
	await app.captureScreenshot('debrief-refused');
}

export async function captureDebriefWithoutMistakes(app) {
	await openDebrief(app, [OPENING_LINE, ...CLOSING_LINES]);
	await app.waitForText('Nessun errore');
	await app.captureScreenshot('debrief-no-mistakes');

	await openDebrief(app, ['Hello. Ehm, yes.']);
	await app.waitForText('Poco da correggere');
	await app.captureScreenshot('debrief-few-words');
}

export async function captureCallsWithoutDebrief(app) {
	await logInAfterCall(app, { lines: FLAWED_LINES.slice(0, 2), durationMs: 48_000 });
	await app.pressText('parole/min');
	await app.captureScreenshot('debrief-unreadable');

	await app.pressText('Chiudi');
	await app.pressText('Tutte le call');
	await app.pressText('Troppo breve');
	await app.captureScreenshot('debrief-short-call');
}
