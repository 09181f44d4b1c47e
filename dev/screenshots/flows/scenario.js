import { buildSave } from '../../../src/domain/records/changes.js';
import { buildProfile } from '../../../test/support/recordBuilders.js';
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
	await app.waitForText('Il tuo scenario');
	await app.captureScreenshot('scenario-brief');

	await app.scrollToText('Che cosa ti aspetta');
	await app.captureScreenshot('scenario-brief-end');

	await app.pressText('Altre azioni');
	await app.captureScreenshot('scenario-menu');

	await app.pressText('Segnala questo scenario');
	await app.pressText('Sbagliato');
	await app.captureScreenshot('content-report');
}

export async function captureFirstBriefs(app) {
	await app.logIn('newSubscriber', [buildSave('profiles', buildProfile({ hasSeenHeadsetNotice: false }))]);
	await app.pressText('Inizia una call');
	for (const [callType, label] of Object.entries({
		discovery: 'Discovery',
		objection: 'Obiezioni',
		pitch: 'Pitch',
	})) {
		await app.pressText(label);
		await app.pressText('Genera per me');
		await app.waitForText('Il tuo scenario');
		await app.captureScreenshot(`scenario-brief-${callType}`);
		await app.pressText('Indietro');
	}
}
