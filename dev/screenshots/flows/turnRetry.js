import { randomUUID } from 'node:crypto';
import { planSampleEndedCall } from '../../sampleData/sampleEndedCall.js';
import { LONG_SCENARIO_FIELDS } from '../longText.js';

const LINES = [
	'Good morning. I am calling about the renewal.',
	'Ehm, I understand. It depends of the volume.',
];

async function speakAgain(app, text, expectedText) {
	await app.callService('microphone', 'speakLine', text);
	await app.pressText('Ridillo');
	await app.waitForText(expectedText);
}

export async function captureTurnRetries(app) {
	const scenarioFields = app.hasLongText ? LONG_SCENARIO_FIELDS : {};
	await app.logIn(
		'newSubscriber',
		planSampleEndedCall({ lines: LINES, scenarioFields, createId: randomUUID })
	);
	await app.pressText('Una call aspetta il suo debrief');
	await app.waitForText('Rifai la call');
	await app.pressText('Trascrizione');
	await app.pressText('Ridillo');
	await app.captureScreenshot('turn-retry-prompt');

	await app.callService(
		'microphone',
		'speakLine',
		'I understand. It depends on the volume, so let’s plan it now.'
	);
	await app.pressText('Ascolta e rispondi');
	await app.waitForText('Tocca quando hai finito');
	await app.captureScreenshot('turn-retry-speaking');

	await app.waitForText('Nessun errore trovato');
	await app.captureScreenshot('turn-retry');

	await speakAgain(app, 'It depends of the volume.', 'Lo stesso errore');
	await app.captureScreenshot('turn-retry-repeated');

	await app.callService('network', 'setOnline', false);
	await speakAgain(app, 'It depends on the volume.', 'pause lunghe');
	await app.captureScreenshot('turn-retry-offline');

	await app.callService('network', 'setOnline', true);
	await app.callService('transport', 'setFault', 'evaluateAnswer', { delayMs: 4000 });
	await speakAgain(app, 'I am agree with you.', 'Controlliamo…');
	await app.captureScreenshot('turn-retry-evaluating');

	await app.waitForText('Ci sei quasi');
	await app.captureScreenshot('turn-retry-correction');

	await app.pressText('Fatto');
	await app.scrollToText(/^Ultimo tentativo/);
	await app.captureScreenshot('turn-retry-transcript');
}
