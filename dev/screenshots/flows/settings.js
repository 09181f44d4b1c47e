async function openSettings(app) {
	await app.logIn('newSubscriber');
	await app.pressText('Impostazioni');
}

export async function captureSettings(app) {
	await openSettings(app);
	await app.captureScreenshot('settings');

	await app.pressText('Tema');
	await app.captureScreenshot('settings-theme');

	await app.pressText('Fatto');
	await app.pressText('Voce e velocità');
	await app.captureScreenshot('settings-voice');
}

export async function captureSettingsWithoutProfile(app) {
	await openSettings(app);
	await app.pressText('Elimina tutti i dati');
	await app.pressText('Elimina per sempre');
	await app.waitForText('Inizia una call');
	await app.pressText('Impostazioni');
	await app.captureScreenshot('settings-no-profile');
}

export async function captureProfileEditor(app) {
	await openSettings(app);
	await app.pressText('Account executive');
	await app.pressText('Export manager');
	await app.captureScreenshot('settings-profile');

	await app.fillField('Settore', 'S');
	await app.pressText('Salva');
	await app.captureScreenshot('settings-profile-invalid');

	await app.pressText('Indietro');
	await app.captureScreenshot('settings-profile-discard');
}

export async function captureReminder(app) {
	await openSettings(app);
	await app.callService('reminders', 'setPermission', 'denied');
	await app.pressText('Promemoria');
	await app.captureScreenshot('settings-reminder-off');
	await app.pressText('Avvisami ogni giorno');
	await app.captureScreenshot('settings-reminder-denied');

	await app.callService('reminders', 'setPermission', 'granted');
	await app.pressText('Avvisami ogni giorno');
	await app.captureScreenshot('settings-reminder');
}

export async function captureLegal(app) {
	await openSettings(app);
	await app.pressText('Informazioni');
	await app.captureScreenshot('settings-info');

	await app.scrollToText('Ritratti');
	await app.captureScreenshot('settings-credits');

	await app.pressText('Informativa sulla privacy');
	await app.captureScreenshot('legal');

	await app.pressText('Indietro');
	await app.pressText('Termini d’uso');
	await app.captureScreenshot('legal-terms');
}
