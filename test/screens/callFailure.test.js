import { screen } from '@testing-library/react-native';
import { dialCall, advanceCallTime, renderCall, speakLine } from '../support/callSteps.js';
import { advanceTime, pressText, triggerEvent, waitUntil } from '../support/interactions.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

const USER_LINE = 'I am calling about the renewal.';

async function failCall({ microphone, transport }, code) {
	transport.setFault('nextTurn', { code });
	await advanceTime(microphone.speakLine(USER_LINE));
	await waitUntil(() => !microphone.isCapturing());
}

describe('A failed call', () => {
	it('explains a request that failed after its retries', async () => {
		const services = await renderCall();

		await failCall(services, 'unavailable');

		expect(screen.getByText('È caduta la linea')).toBeOnTheScreen();
	});

	it('opens the transcript that it kept', async () => {
		const services = await renderCall();
		await failCall(services, 'unavailable');

		await pressText('Leggi la trascrizione');

		expect(screen.getByText(USER_LINE)).toBeOnTheScreen();
	});

	it.each([
		{ isStorageFull: false, expectedCount: 1 },
		{ isStorageFull: true, expectedCount: 0 },
	])(
		'has $expectedCount notices of a saved transcript when isStorageFull is $isStorageFull',
		async ({ isStorageFull, expectedCount }) => {
			const services = await renderCall();
			services.storage.setFull(isStorageFull);

			await failCall(services, 'unavailable');

			expect(screen.queryAllByText('La trascrizione è salvata.')).toHaveLength(expectedCount);
		}
	);

	it('offers the debrief after 2 minutes', async () => {
		const services = await renderCall();
		await speakLine(services, USER_LINE);
		await advanceCallTime(120_000);
		await failCall(services, 'unavailable');

		await pressText('Vai al debrief');

		expect(await readStoredRecords(services, 'calls')).toMatchObject([{ status: 'done' }]);
	});

	it('explains a quota refusal of the greeting, with no retry and no transcript', async () => {
		const { transport } = await renderSignedInApp();
		transport.setFault('nextTurn', { code: 'resource-exhausted' });

		await dialCall();

		expect(screen.getByText(/^Hai raggiunto il limite di oggi/)).toBeOnTheScreen();
		expect(screen.queryByText(/Richiama|trascrizione/)).toBeNull();
	});

	it('offers the subscriptions after a subscription refusal', async () => {
		const services = await renderCall();

		await failCall(services, 'permission-denied');

		expect(screen.getByText(/^Serve un abbonamento attivo/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Vedi gli abbonamenti')).toBeEnabled();
	});

	it('cannot be repeated while offline', async () => {
		const services = await renderCall();
		await failCall(services, 'unavailable');

		await triggerEvent(() => services.network.setOnline(false));

		expect(screen.getByLabelText(/^Richiama /)).toBeDisabled();
		expect(screen.getByText(/^Sei offline/)).toBeOnTheScreen();
	});
});
