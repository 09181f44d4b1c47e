import { screen } from '@testing-library/react-native';
import { waitForUserTurn } from '../support/callSteps.js';
import { openDebrief } from '../support/debriefSteps.js';
import { pressText, selectSegment, setAppState } from '../support/interactions.js';
import { openRehearsalPage } from '../support/rehearsalSteps.js';
import { readStoredRecords } from '../support/renderApp.js';
import { openRepairs, openRepairSession, speakAnswer } from '../support/repairSteps.js';

const PHRASE_COLLECTIONS = ['mistakes', 'repairCards'];

/** Another phone deletes every record of `collections` while this one is in the background. */
async function deleteOnOtherPhone(services, collections) {
	const { appState, auth, backup } = services;
	const uid = await auth.getCurrentUid();
	await setAppState(appState, 'background');
	for (const collection of collections) {
		const records = await readStoredRecords(services, collection);
		const changes = records.map(({ id }) => ({ collection, id, document: null }));
		await backup.commitChanges({ uid, revision: (await backup.readRevision({ uid })) + 1, changes });
	}
	await setAppState(appState, 'active');
}

describe('A deletion on another phone', () => {
	it('closes the page of the real call', async () => {
		const services = await openRehearsalPage();

		await deleteOnOtherPhone(services, ['rehearsals']);

		expect(screen.getByText('Allenamenti rapidi')).toBeOnTheScreen();
	});

	it('does not end a simulation of the real call', async () => {
		const services = await openRehearsalPage();
		await pressText('Fai una simulazione');
		await pressText(/^Chiama /);
		await waitForUserTurn(services);

		await deleteOnOtherPhone(services, ['rehearsals']);

		expect(await readStoredRecords(services, 'calls')).toMatchObject([{ status: 'live' }]);
	});

	it('closes the sheet of the phrase', async () => {
		const services = await openRepairs();
		await pressText('«Dipende dai volumi.»');

		await deleteOnOtherPhone(services, PHRASE_COLLECTIONS);

		expect(screen.queryByText('Elimina la frase')).not.toBeOnTheScreen();
	});

	it('is not undone by the review of the card that is on screen', async () => {
		const services = await openRepairSession();
		await deleteOnOtherPhone(services, PHRASE_COLLECTIONS);

		await speakAnswer(services, 'It depends on the volume.');

		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
	});

	it('removes the mistake from an open debrief', async () => {
		const services = await openDebrief();
		await selectSegment('Trascrizione');

		await deleteOnOtherPhone(services, PHRASE_COLLECTIONS);

		expect(screen.queryByText(/depends on/)).not.toBeOnTheScreen();
	});
});
