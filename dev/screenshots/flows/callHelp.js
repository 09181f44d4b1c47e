import { advanceCallTime, speakLine, startCall } from '../callSteps.js';
import { lengthenScenarios } from '../longText.js';

const USER_LINE = 'Ehm, I understand, but our price is very good for this service.';
const LINE_OF_45_WORDS =
	'I’ll be honest with you: we have another quote that is twenty percent lower, and my finance director wants an answer by Friday afternoon. Unless you can improve the payment terms and include the training, I really don’t see why we should renew with you.';
const LONG_TERMS = [
	{ labelIt: 'Prezzo annuo', kind: 'min', target: 135_000, limit: 120_000, unit: 'EUR', detailIt: null },
	{ labelIt: 'Consegna', kind: 'min', target: 14, limit: 12, unit: 'weeks', detailIt: null },
	{ labelIt: 'Pagamento', kind: 'max', target: 60, limit: 120, unit: 'days', detailIt: null },
];

/** Adds `fields` to every later response of the callable `name`. */
function overrideResponse(app, name, fields) {
	return app.page.evaluate(
		(override) => {
			const { api } = globalThis.devControls.services;
			const sendRequest = api[override.name];
			api[override.name] = async (request) => ({ ...(await sendRequest(request)), ...override.fields });
		},
		{ name, fields }
	);
}

export async function captureCallHelp(app) {
	if (app.hasLongText) {
		await overrideResponse(app, 'generateScenario', { terms: LONG_TERMS });
	}
	await lengthenScenarios(app);
	await app.logIn('subscriber');
	await startCall(app);
	await advanceCallTime(app, 180_000);
	await speakLine(app, USER_LINE);
	await app.pressText('Spunto');
	await app.waitForText('Tutta la frase');
	await app.captureScreenshot('call-hint');

	await app.pressText('Muto');
	await app.pressText('Tutta la frase');
	await app.pressText('Traduci');
	await app.waitForText('Originale');
	await app.pressText('Muto');
	await app.captureScreenshot('call-translation');

	await app.callService('microphone', 'speakLine', 'Before we talk about price, we usually ask for a', {
		durationMs: 1500,
	});
	// Further speech keeps the turn open, however long the screenshot takes.
	await app.callService('microphone', 'speakLine', 'ehm', { leadingSilenceMs: 1400, durationMs: 20_000 });
	await app.waitForText('Ho finito');
	await app.captureScreenshot('call-user-caption', { delayMs: 4000 });

	await app.pressText('Come si dice?');
	await app.captureScreenshot('call-lookup-empty');

	await app.callService('transport', 'setFault', 'translateText', { code: 'unavailable' });
	await app.pressText('Dillo in italiano');
	await app.callService('microphone', 'speakLine', 'acconto');
	await app.waitForText('Traduci in inglese');
	await app.captureScreenshot('call-lookup-error');

	await app.callService('transport', 'setFault', 'translateText', null);
	await app.pressText('Traduci in inglese');
	await app.waitForText('La ritrovi nel debrief.');
	await app.captureScreenshot('call-lookup');

	await app.pressText('Continua a parlare');
	await app.pressText('Appunti');
	await app.captureScreenshot('call-notes');
}

export async function captureCaptions(app) {
	await lengthenScenarios(app);
	await app.logIn('subscriber');
	await startCall(app, 'Pitch');
	await overrideResponse(app, 'nextTurn', { text: LINE_OF_45_WORDS, mood: 'sceptical' });
	await app.callService('microphone', 'speakLine', USER_LINE, { durationMs: 1500 });
	await app.waitForText(LINE_OF_45_WORDS);
	await app.captureScreenshot('call-long-caption');

	await app.pressText('Spunto');
	await app.waitForText('Tutta la frase');
	await app.captureScreenshot('call-long-caption-hint');

	await app.pressText('Opzioni');
	await app.page.getByRole('switch', { name: 'Sottotitoli' }).click();
	await app.pressText('Torna alla call');
	await app.captureScreenshot('call-captions-off');
}

export async function captureCallWithoutTerms(app) {
	await overrideResponse(app, 'generateScenario', { terms: [], keyPhrases: [] });
	await app.logIn('subscriber');
	await startCall(app);
	await app.callService('transport', 'setFault', 'translateText', { code: 'unavailable' });
	await app.pressText('Traduci');
	await app.captureScreenshot('call-translation-error');
}
