import { buildSave } from '../../../src/domain/records/changes.js';
import { DAY_MS } from '../../../src/domain/time/units.js';
import { buildCall, buildProfile } from '../../../test/support/recordBuilders.js';

export async function captureHome(app) {
	await app.logIn('subscriber');
	await app.waitForText('Ultima call');
	await app.captureScreenshot('home');

	await app.callService('network', 'setOnline', false);
	await app.captureScreenshot('home-offline');
}

export async function captureWeeklySummary(app) {
	await app.logIn('subscriber');
	await app.waitForText('Ultima call');
	const daysUntilMonday = await app.page.evaluate(() => (8 - new Date().getDay()) % 7);
	await app.advanceClock(daysUntilMonday * DAY_MS);
	await app.waitForText('La settimana scorsa');
	await app.captureScreenshot('home-weekly-summary');
}

export async function captureReminderOffer(app) {
	const [voice] = await app.callService('speech', 'listVoices');
	await app.logIn('newSubscriber', [
		buildSave('profiles', buildProfile({ voiceId: voice.id, hasSeenReminderOffer: false })),
		buildSave(
			'calls',
			buildCall({ startedAt: new Date().toISOString(), missedCheckIds: ['tradeConcession'] })
		),
	]);
	await app.waitForText('Vuoi un promemoria?');
	await app.captureScreenshot('reminder-offer');

	await app.callService('reminders', 'setPermission', 'denied');
	await app.pressText('Sì, avvisami');
	await app.captureScreenshot('reminder-offer-blocked');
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
	await app.waitForText('Verifica non riuscita');
	await app.captureScreenshot('entitlement-unverified');
}
