import { formatRecoveryCode } from '../../../src/domain/account/recoveryCode.js';
import { buildSave } from '../../../src/domain/records/changes.js';
import { ACCOUNT_KEY_NAME } from '../../../src/services/account/authenticator.js';
import { DEVICE_KEYS, getRecordKey, parseValue } from '../../../src/services/storage/storedFormat.js';
import { buildCall, buildMistake, buildRepairCard } from '../../../test/support/recordBuilders.js';

const FIRST_DEBRIEF_CHANGES = [
	buildSave('mistakes', buildMistake()),
	buildSave('repairCards', buildRepairCard()),
	buildSave('calls', buildCall()),
];
const SLOW_FAILURE = { delayMs: 4000, code: 'unavailable' };

async function openDataSettings(app) {
	await app.pressText('Impostazioni');
	await app.pressText('Privacy e dati');
}

async function submitCode(app, code) {
	await app.fillField('Codice di recupero', code);
	await app.pressText('Recupera i dati');
}

export async function captureDataSettings(app) {
	await app.logIn('newSubscriber', FIRST_DEBRIEF_CHANGES);
	await app.waitForText('Vedi il codice');
	await app.captureScreenshot('home-recovery-prompt');

	await openDataSettings(app);
	await app.waitForText('Backup aggiornato');
	await app.captureScreenshot('settings-privacy');

	await app.pressText('Codice di recupero');
	await app.captureScreenshot('recovery-code');

	const { uid } = parseValue(await app.callService('storage', 'getItem', DEVICE_KEYS.session));
	await app.callService('storage', 'setItem', getRecordKey(uid, 'mistakes', 'truncated'), '{"version":1,"da');
	await app.callService('backup', 'setFault', 'commitChanges', { code: 'unavailable' });
	await app.relaunchApp();
	await openDataSettings(app);
	await app.page.getByRole('switch').click();
	await app.pressText('Aggiorna il backup');
	await app.captureScreenshot('settings-privacy-problems');

	await app.logIn('nonSubscriber');
	await openDataSettings(app);
	await app.captureScreenshot('settings-privacy-no-backup');

	await app.pressText('Codice di recupero');
	await app.captureScreenshot('recovery-code-no-backup');
}

export async function captureRecovery(app) {
	await app.logIn('newSubscriber', FIRST_DEBRIEF_CHANGES);
	const code = formatRecoveryCode(await app.callService('secureStorage', 'getItemAsync', ACCOUNT_KEY_NAME));
	await app.pressText('Impostazioni');
	await app.pressText('Esci');
	await app.waitForText('Backup aggiornato');
	await app.captureScreenshot('settings-sign-out');

	await app.pressText('Rimuovi anche i dati');
	await app.waitForText('Backup aggiornato');
	await app.captureScreenshot('settings-sign-out-erase');

	await app.pressText('Rimuovi ed esci');
	await app.pressText('Ho già un account');
	await app.captureScreenshot('recovery-sign-in');

	await submitCode(app, [...code].reverse().join(''));
	await app.captureScreenshot('recovery-sign-in-invalid');

	await app.callService('backup', 'setFault', 'listDocuments', SLOW_FAILURE);
	await submitCode(app, code);
	await app.waitForText('Recuperiamo i tuoi dati');
	await app.captureScreenshot('restore-progress');

	await app.waitForText('Recupero non completato');
	await app.captureScreenshot('restore-error');

	await app.logIn('nonSubscriber');
	await openDataSettings(app);
	await app.pressText('Usa un altro codice');
	await submitCode(app, code);
	await app.waitForText('Sostituisci');
	await app.captureScreenshot('recovery-replace-confirm');
}

export async function captureMissingBackup(app) {
	await app.logIn('newSubscriber', FIRST_DEBRIEF_CHANGES);
	const code = formatRecoveryCode(await app.callService('secureStorage', 'getItemAsync', ACCOUNT_KEY_NAME));
	await app.callService('backup', 'setFault', 'commitChanges', SLOW_FAILURE);
	await app.pressText('Impostazioni');
	await app.pressText('Esci');
	await app.captureScreenshot('settings-sign-out-uploading');

	await app.pressText('Rimuovi anche i dati');
	await app.waitForText('Backup non riuscito');
	await app.captureScreenshot('settings-sign-out-unsaved');

	await app.pressText('Rimuovi ed esci');
	await app.pressText('Ho già un account');
	await submitCode(app, code);
	await app.waitForText(/non ha un backup/);
	await app.captureScreenshot('onboarding-no-backup');
}

export async function captureRepeatedTap(app) {
	await app.logIn('newSubscriber');
	await app.pressText('Impostazioni');
	// The two controls overlap only at some screen sizes, so the events carry the same position.
	for (const text of ['Elimina tutti i dati', 'Elimina per sempre']) {
		await app.page.waitForTimeout(1000);
		await app.page.getByText(text, { exact: true }).dispatchEvent('click', { clientX: 160, clientY: 500 });
	}
	await app.captureScreenshot('settings-delete-repeated-tap');
}

export async function captureDeletion(app) {
	await app.logIn('newSubscriber', FIRST_DEBRIEF_CHANGES);
	await app.pressText('Impostazioni');
	await app.pressText('Elimina tutti i dati');
	await app.captureScreenshot('settings-delete-confirm');

	await app.callService('network', 'setOnline', false);
	await app.captureScreenshot('settings-delete-offline');

	await app.callService('network', 'setOnline', true);
	await app.callService('transport', 'setFault', 'deleteAllData', SLOW_FAILURE);
	await app.pressText('Elimina per sempre');
	await app.captureScreenshot('deletion-progress');

	await app.waitForText('Eliminazione non completata');
	await app.captureScreenshot('deletion-error');

	await app.callService('transport', 'setFault', 'deleteAllData', null);
	await app.pressText('Riprova');
	await app.waitForText('Inizia una call');
	const problemCount = app.consoleProblems.length;
	// Deletes the account on the server only, as a deletion from another phone does.
	await app.callService('api', 'deleteAllData');
	await app.relaunchApp();
	await app.waitForText('Questo account non esiste più');
	await app.captureScreenshot('account-not-found');
	await app.pressText('Elimina e ricomincia');
	await app.captureScreenshot('account-not-found-confirm');
	// Chromium logs the refused requests of the deleted account.
	app.consoleProblems.length = problemCount;
}

export async function captureFatalError(app) {
	// Home cannot render a debriefed call that has no metrics.
	await app.logIn('newSubscriber', [buildSave('calls', buildCall({ metrics: null }))]);
	await app.waitForText('Riapri Sciolto');
	await app.captureScreenshot('fatal-error');
	// React logs the error that this flow causes.
	app.consoleProblems.length = 0;
}
