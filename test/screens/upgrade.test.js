// The fixture was written by the release that stored format 1. These tests assert the user's content, not labels.
import { screen } from '@testing-library/react-native';
import { formatRecoveryCode } from '../../src/domain/account/recoveryCode.js';
import { addDays, getStartOfDay } from '../../src/domain/time/localDate.js';
import { ACCOUNT_KEY_NAME } from '../../src/services/account/authenticator.js';
import fixture from '../fixtures/format1.json';
import { openSettingsItem, submitRecoveryCode } from '../support/accountSteps.js';
import {
	listSegmentLabels,
	pressText,
	selectSegment,
	setAppState,
	waitUntil,
} from '../support/interactions.js';
import { readStoredRecords, renderApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

const FORMAT_1_COLLECTIONS = [
	'profiles',
	'difficulties',
	'mistakes',
	'repairCards',
	'callDetails',
	'calls',
	'repairSessions',
	'drillSessions',
	'drillPools',
	'rehearsals',
];

function listPhoneRecords(collection) {
	return Object.entries(fixture.storage)
		.filter(([key]) => key.startsWith(`sciolto/${fixture.uid}/${collection}/`))
		.map(([, text]) => JSON.parse(text).data);
}

function listBackupRecords(collection) {
	return Object.entries(fixture.firestore)
		.filter(([path]) => path.startsWith(`users/${fixture.uid}/${collection}/`))
		.map(([, document]) => JSON.parse(document.json));
}

function findCall(title) {
	const callRecord = listPhoneRecords('calls').find((record) => record.title === title);
	return { ...callRecord, ...listPhoneRecords('callDetails').find(({ id }) => id === callRecord.id) };
}

async function createServicesWithBackup() {
	const services = createTestServices();
	jest.setSystemTime(new Date(fixture.createdAt));
	await services.api.createSignInToken({ accountKey: fixture.accountKey });
	for (const [path, document] of Object.entries(fixture.firestore)) {
		await services.backend.database.setDocument(path, document);
	}
	return services;
}

async function createUpgradedServices() {
	const services = await createServicesWithBackup();
	await services.storage.multiSet(Object.entries(fixture.storage));
	await services.secureStorage.setItemAsync(ACCOUNT_KEY_NAME, fixture.accountKey);
	return services;
}

async function launchUpgradedPhone() {
	const services = await createUpgradedServices();
	await renderApp(services);
	return services;
}

async function restoreOnNewPhone() {
	const services = await createServicesWithBackup();
	await renderApp(services);
	await pressText('Ho già un account');
	await submitRecoveryCode(formatRecoveryCode(fixture.accountKey));
	return services;
}

async function openCallHistory() {
	await pressText('Progressi');
	await pressText('Tutte le call');
}

function listMissingTexts(texts) {
	return texts.filter((text) => screen.queryAllByText(text, { exact: false }).length === 0);
}

async function listTextsMissingFromEverySegment(texts) {
	let missingTexts = listMissingTexts(texts);
	for (const label of listSegmentLabels()) {
		await selectSegment(label);
		missingTexts = listMissingTexts(missingTexts);
	}
	return missingTexts;
}

function sortById(records) {
	return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

describe.each([
	['on the phone', launchUpgradedPhone, listPhoneRecords],
	['through a restore', restoreOnNewPhone, listBackupRecords],
])('Data of format 1, %s,', (description, openAccount, listRecords) => {
	it('keeps every field of every record', async () => {
		const { sharing } = await openAccount();
		await openSettingsItem('Privacy e dati');

		await pressText('Tutti i dati');

		const { records } = JSON.parse(sharing.sharedFiles[0].content);
		for (const collection of FORMAT_1_COLLECTIONS) {
			expect(sortById(records[collection])).toMatchObject(sortById(listRecords(collection)));
		}
	});

	it('lists every call', async () => {
		await openAccount();

		await openCallHistory();

		expect(listMissingTexts(listRecords('calls').map(({ title }) => title))).toEqual([]);
	});

	it('shows the summary, the mistakes and the objections of a debrief', async () => {
		const { id, title, debrief } = findCall('Rinnovo con Norvale');
		const mistakes = listRecords('mistakes').filter(({ callId }) => callId === id);
		await openAccount();
		await openCallHistory();

		await pressText(title);

		expect(
			await listTextsMissingFromEverySegment([
				debrief.summaryIt,
				...mistakes.map(({ explanationIt }) => explanationIt),
				...debrief.objections.map(({ objectionIt }) => objectionIt),
			])
		).toEqual([]);
	});

	it.each(['Rinnovo con Norvale', 'Pagamento a 90 giorni'])('shows the transcript of "%s"', async (title) => {
		// A list renders only its first rows in a test.
		const counterpartTurns = findCall(title)
			.turns.slice(0, 8)
			.filter(({ speaker }) => speaker === 'ai');
		await openAccount();
		await openCallHistory();

		await pressText(title);

		expect(await listTextsMissingFromEverySegment(counterpartTurns.map(({ text }) => text))).toEqual([]);
	});

	it('gives the call that awaited its debrief the one that the server had stored', async () => {
		const { id, title } = findCall('Dopo la fiera');
		const storedDebrief = fixture.firestore[`users/${fixture.uid}/debriefs/${id}`];
		const services = await openAccount();
		await openCallHistory();
		await pressText(title);

		await pressText('Prepara il debrief');

		const mistakes = (await readStoredRecords(services, 'mistakes')).filter(({ callId }) => callId === id);
		expect(listMissingTexts([storedDebrief.summaryIt])).toEqual([]);
		expect(sortById(mistakes)).toMatchObject(sortById(storedDebrief.mistakes));
		expect(services.backend.languageModel.requests).toEqual([]);
	});

	it('lists every saved phrase', async () => {
		await openAccount();

		await pressText('Ripassi');

		expect(listMissingTexts(listRecords('mistakes').map(({ intentIt }) => intentIt))).toEqual([]);
	});

	it('starts a review with one of its phrases', async () => {
		const intents = [...new Set(listRecords('mistakes').map(({ intentIt }) => intentIt))];
		await openAccount();
		await pressText('Ripassi');

		await pressText('Inizia il ripasso');

		expect(listMissingTexts(intents)).toHaveLength(intents.length - 1);
	});

	it('shows the notes of the rehearsal', async () => {
		const [{ goal, scenario }] = listRecords('rehearsals');
		await openAccount();
		await pressText(/^La call vera è/);

		await pressText('La tua scheda');

		const keyPhrases = scenario.keyPhrases.map(({ english }) => english);
		expect(listMissingTexts([goal, ...scenario.hiddenObjections, ...keyPhrases])).toEqual([]);
	});

	it('fills the form of the rehearsal', async () => {
		const [{ situation }] = listRecords('rehearsals');
		await openAccount();
		await pressText(/^La call vera è/);

		await pressText('Modifica la call');

		expect(screen.getByDisplayValue(situation)).toBeOnTheScreen();
	});

	it('starts a call of the rehearsal', async () => {
		const [{ scenario }] = listRecords('rehearsals');
		const { speech } = await openAccount();
		await pressText(/^La call vera è/);
		await pressText('Fai una simulazione');

		await pressText(/^Chiama /);
		await waitUntil(() => speech.utterances.length > 0);

		expect(speech.utterances[0].text).toContain(scenario.counterpartName);
	});

	it('starts the warm-up of the rehearsal with its first key phrase', async () => {
		const [{ scenario }] = listRecords('rehearsals');
		await openAccount();
		await pressText(/^La call vera è/);

		await pressText('Riscaldamento');

		expect(listMissingTexts([scenario.keyPhrases[0].italian])).toEqual([]);
	});

	it('stores the outcome of the rehearsal 3 days after its date', async () => {
		const [{ date }] = listRecords('rehearsals');
		const services = await openAccount();
		jest.setSystemTime(getStartOfDay(addDays(date, 3)));
		await setAppState(services.appState, 'active');
		await pressText('Com’è andata la call?');

		await pressText('Bene');

		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([
			{ followUp: { outcome: 'good' } },
		]);
	});

	it('starts the drill that it has played before', async () => {
		const { speech } = await openAccount();

		await pressText('Palestra d’ascolto');

		expect(speech.utterances).toHaveLength(1);
	});

	it('fills the profile editor', async () => {
		await openAccount();

		await openSettingsItem(/Account executive/);

		expect(screen.getByDisplayValue('SaaS')).toBeOnTheScreen();
	});

	it('schedules the reminder', async () => {
		const { reminders } = await openAccount();

		expect(reminders.listReminders()).toContainEqual(expect.objectContaining({ hour: 21, minute: 45 }));
	});
});

describe('A phone upgraded from format 1', () => {
	it.each(['repairCards', 'repairSessions'])('uploads the %s that it had queued', async (collection) => {
		const { appState, backend } = await launchUpgradedPhone();

		await setAppState(appState, 'background');

		for (const record of listPhoneRecords(collection)) {
			const document = await backend.database.getDocument(`users/${fixture.uid}/${collection}/${record.id}`);
			expect(JSON.parse(document.json)).toMatchObject(record);
		}
	});

	it('downloads what another phone wrote in format 1', async () => {
		const services = await createUpgradedServices();
		const [profile] = listBackupRecords('profiles');
		await services.backend.database.setDocument(`users/${fixture.uid}/profiles/${profile.id}`, {
			version: 1,
			json: JSON.stringify({ ...profile, aiConsentVersion: null }),
		});

		await renderApp(services);

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ aiConsentVersion: null }]);
	});
});
