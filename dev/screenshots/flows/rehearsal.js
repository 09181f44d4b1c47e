import { readFileSync } from 'node:fs';
import { buildSave } from '../../../src/domain/records/changes.js';
import { upgradeRecord } from '../../../src/domain/records/formatUpgrade.js';
import { getLocalDate } from '../../../src/domain/time/localDate.js';
import { DAY_MS } from '../../../src/domain/time/units.js';
import { buildCall } from '../../../test/support/recordBuilders.js';
import { buildRehearsal } from '../../../test/support/rehearsalBuilder.js';
import { LONG_SCENARIO_FIELDS } from '../longText.js';

const MISSING_PHRASE_LABEL = 'Che cosa avresti voluto saper dire?';

export async function captureRehearsalForm(app) {
	await app.logIn('subscriber');
	await app.pressText('Hai una call vera in arrivo?');
	await app.fillField(
		'Di che cosa parlerete?',
		'Una linea di confezionamento da 420.000 €. Il cliente ha un’altra offerta.'
	);
	await app.fillField(
		'Che cosa vuoi ottenere?',
		'Chiudere con al massimo il 5% di sconto e il 30% di acconto.'
	);
	await app.captureScreenshot('rehearsal-form');

	await app.pressText('Avanti');
	await app.fillField('Ruolo e paese', 'Responsabile acquisti, Germania');
	await app.fillField(
		'Che cosa temi di sentirti dire?',
		'Che un concorrente consegna prima e costa il 12% in meno.'
	);
	await app.fillField(
		'Che cosa puoi offrire in cambio?',
		'Sei mesi di garanzia in più e la formazione degli operatori.'
	);
	await app.pressText('Inflessibile');
	await app.captureScreenshot('rehearsal-counterpart');

	await app.pressText('Crea la simulazione');
	await app.waitForText('Fai una simulazione');
	await app.captureScreenshot('rehearsal-page-new');

	await app.pressText('La tua scheda');
	await app.captureScreenshot('rehearsal-notes');

	await app.scrollToText('Occhio a');
	await app.captureScreenshot('rehearsal-notes-end');

	await app.pressText('Indietro');
	await app.pressText('Fai una simulazione');
	await app.captureScreenshot('rehearsal-brief');
}

export async function captureRehearsalWeek(app) {
	const nowMs = Date.now();
	const { scenario } = buildRehearsal();
	const rehearsal = buildRehearsal({
		date: getLocalDate(nowMs + 2 * DAY_MS),
		toughness: 'inflexible',
		scenario: { ...scenario, counterpartName: 'Drew Hall', ...(app.hasLongText && LONG_SCENARIO_FIELDS) },
	});
	const attempts = [
		{ id: 'call-1', score: 78, outcome: 'achieved', dealSummaryIt: 'sconto 5%' },
		{ id: 'call-2', score: 52, outcome: 'outsideLimit', dealSummaryIt: 'sconto 12%' },
	].map((fields, dayCount) =>
		buildCall({ ...fields, startedAt: new Date(nowMs - dayCount * DAY_MS).toISOString() })
	);
	await app.logIn('subscriber', [
		buildSave('rehearsals', rehearsal),
		...attempts.map((attempt) => buildSave('calls', attempt)),
	]);
	await app.waitForText(/^La call vera è/);
	await app.captureScreenshot('home-rehearsal');

	await app.pressText(/^La call vera è/);
	await app.captureScreenshot('rehearsal-page');

	await app.pressText('Indietro');
	await app.pressText('Inizia una call');
	await app.captureScreenshot('picker-rehearsal');

	await app.pressText('Indietro');
	await app.advanceClock(2 * DAY_MS);
	await app.waitForText('Riscaldati');
	await app.captureScreenshot('home-rehearsal-day');
}

export async function captureTwoRehearsals(app) {
	const date = getLocalDate(Date.now());
	const goal = 'Ottenere un acconto del 30% e spostare la consegna a fine marzo senza pagare la penale.';
	await app.logIn('newSubscriber', [
		buildSave('rehearsals', buildRehearsal({ date })),
		buildSave(
			'rehearsals',
			buildRehearsal({ id: 'rehearsal-2', date, goal, scenario: null, scenarioIds: [] })
		),
	]);
	await app.waitForText('Preparati');
	await app.captureScreenshot('home-two-rehearsals');
}

export async function captureRehearsalWarmUp(app) {
	await app.logIn('newSubscriber', [
		buildSave('rehearsals', buildRehearsal({ date: getLocalDate(Date.now()) })),
	]);
	await app.pressText('Riscaldati');
	await app.waitForText('Tocca e parla');
	await app.captureScreenshot('rehearsal-warm-up');
}

export async function captureRehearsalFollowUp(app) {
	const rehearsal = buildRehearsal({ date: getLocalDate(Date.now() - DAY_MS) });
	await app.logIn('newSubscriber', [buildSave('rehearsals', rehearsal)]);
	await app.pressText('Com’è andata ieri?');
	await app.captureScreenshot('rehearsal-follow-up-empty');

	await app.pressText('In sospeso');
	for (const text of ['collaudo in fabbrica', 'penale per il ritardo']) {
		await app.fillField(MISSING_PHRASE_LABEL, text);
		await app.pressText('Traduci in inglese');
		await app.waitForText(text);
	}
	await app.captureScreenshot('rehearsal-follow-up');

	await app.pressText('Fatto');
	await app.pressText('Progressi');
	await app.scrollToText('Le tue call vere');
	await app.captureScreenshot('progress-real-calls');

	await app.pressText('Ieri · In sospeso');
	await app.captureScreenshot('rehearsal-page-past');
}

export async function captureFormat1Rehearsal(app) {
	const fixture = JSON.parse(readFileSync(new URL('../../../test/fixtures/format1.json', import.meta.url)));
	const [, storedText] = Object.entries(fixture.storage).find(([key]) => key.includes('/rehearsals/'));
	const rehearsal = upgradeRecord('rehearsals', JSON.parse(storedText).data, 1);
	await app.callService('reminders', 'setPermission', 'denied');
	await app.logIn('newSubscriber', [
		buildSave('rehearsals', { ...rehearsal, date: getLocalDate(Date.now() + 3 * DAY_MS) }),
	]);
	await app.pressText(/^La call vera è/);
	await app.captureScreenshot('rehearsal-page-format-1');

	await app.pressText('La tua scheda');
	await app.captureScreenshot('rehearsal-notes-format-1');
}
