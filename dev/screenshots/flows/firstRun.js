export async function captureWelcome(app) {
	await app.waitForText('Continua');
	await app.captureScreenshot('welcome');

	await app.callService('network', 'setOnline', false);
	await app.pressText('Continua');
	await app.waitForText('Riprova');
	await app.captureScreenshot('welcome-error');
}

export async function captureOnboarding(app) {
	await app.pressText('Continua');
	await app.fillField(
		'Settore',
		app.hasLongText ? 'Macchine automatiche per il confezionamento farmaceutico' : 'SaaS'
	);
	await app.captureScreenshot('onboarding-industry');

	await app.fillField('Settore', 'S');
	await app.pressText('Avanti');
	await app.captureScreenshot('onboarding-invalid');

	await app.pressText('SaaS');
	await app.pressText('Commerciale');
	await app.pressText('Avanti');
	await app.captureScreenshot('onboarding-level');

	await app.pressText('Avanti');
	await app.pressText('Negoziazione');
	await app.pressText('Obiezioni');
	await app.captureScreenshot('onboarding-call-types');

	await app.pressText('Avanti');
	await app.captureScreenshot('onboarding-goal');

	await app.pressText('Avanti');
	await app.captureScreenshot('onboarding-consent');

	await app.pressText('Accetto, attiva il microfono');
	await app.waitForText('Serena');
	await app.captureScreenshot('voice-setup');

	await app.callService('speech', 'setVoices', []);
	await app.callService('appState', 'setState', 'active');
	await app.waitForText('Nessuna voce inglese');
	await app.captureScreenshot('voice-setup-empty');
}
