import { lengthenScenarios } from '../longText.js';

export async function captureScenario(app) {
	await lengthenScenarios(app);
	await app.logIn('subscriber');
	await app.pressText('Inizia una call');
	await app.pressText('Negoziazione');
	await app.captureScreenshot('scenario-picker');

	await app.callService('transport', 'setFault', 'generateScenario', { delayMs: 40_000 });
	await app.pressText('Genera per me');
	await app.captureScreenshot('scenario-generating');

	await app.pressText('Annulla');
	await app.callService('transport', 'setFault', 'generateScenario', { code: 'unavailable' });
	await app.pressText('Genera per me');
	await app.captureScreenshot('scenario-error');

	await app.callService('transport', 'setFault', 'generateScenario', null);
	await app.pressText('Riprova');
	await app.waitForText('Il tuo obiettivo');
	await app.captureScreenshot('scenario-brief');

	await app.pressText('Segnala questo scenario');
	await app.pressText('Sbagliato');
	await app.captureScreenshot('content-report');
}

export async function captureRehearsal(app) {
	await app.logIn('subscriber');
	await app.pressText('Inizia una call');
	await app.pressText('Negoziazione');
	await app.pressText('Hai una call vera in arrivo?');
	await app.fillField(
		'Con chi parli, e di che cosa?',
		'Il buyer inglese di un cliente storico. Rinnovo da 48.000 £, vuole il 20% di sconto.'
	);
	await app.fillField('Che cosa vuoi ottenere?', 'Chiudere con l’8% al massimo');
	await app.captureScreenshot('rehearsal-form');

	await app.pressText('Crea la prova');
	await app.waitForText('Frasi da avere pronte');
	await app.captureScreenshot('rehearsal-brief');

	await app.pressText('Più tardi');
	await app.captureScreenshot('home-rehearsal');
}
