import { DAY_MS } from '../../../src/domain/time/units.js';

export async function captureHome(app) {
	await app.logIn('subscriber');
	await app.waitForText('Ultima call');
	await app.captureScreenshot('home');

	await app.callService('network', 'setOnline', false);
	await app.captureScreenshot('home-offline');
}

export async function captureEmptyHome(app) {
	await app.logIn('newSubscriber');
	await app.waitForText('Inizia una call');
	await app.captureScreenshot('home-empty');

	await app.callService('speech', 'setVoices', []);
	await app.logIn('newSubscriber');
	await app.waitForText('Scegli una voce più naturale');
	await app.captureScreenshot('home-voice-banner');
}

export async function captureAccessGates(app) {
	await app.logIn('newSubscriber');
	await app.callService('microphone', 'setPermission', 'denied');
	await app.pressText('Inizia una call');
	await app.waitForText('Apri impostazioni');
	await app.captureScreenshot('microphone-denied');

	await app.callService('transport', 'setFault', 'verifyEntitlement', { code: 'unavailable' });
	await app.callService('microphone', 'setPermission', 'granted');
	await app.advanceClock(2 * DAY_MS);
	await app.waitForText('Collegati per verificare');
	await app.captureScreenshot('entitlement-unverified');
}
