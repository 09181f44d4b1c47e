import { screen } from '@testing-library/react-native';
import { completeCall } from '../support/callSteps.js';
import {
	COUNTERPART_LINE,
	openDebrief,
	pressDebriefBanner,
	renderEndedCall,
} from '../support/debriefSteps.js';
import { advanceTime, pressText, triggerEvent } from '../support/interactions.js';
import { buildCall, buildMetrics, buildProfile } from '../support/recordBuilders.js';
import { readStoredRecords, relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const SUMMARY = 'Hai difeso il prezzo.';

async function openDebriefWithFault(fault, options) {
	const services = await renderEndedCall(options);
	services.transport.setFault('buildDebrief', fault);
	await pressDebriefBanner();
	return services;
}

describe('Debrief request', () => {
	it('shows the metrics against the previous call while the analysis is pending', async () => {
		const previousCall = buildCall({
			id: 'call-0',
			startedAt: '2027-01-07T08:00:00.000Z',
			metrics: buildMetrics({ wpm: 101 }),
		});

		await openDebriefWithFault({ delayMs: 5000 }, { records: { calls: [previousCall] } });

		expect(screen.getByText('Analizziamo la tua call')).toBeOnTheScreen();
		expect(screen.getByText('120')).toBeOnTheScreen();
		expect(screen.getByText('↑ 19')).toBeOnTheScreen();
	});

	it('continues after the user leaves, and Home announces the debrief', async () => {
		await openDebriefWithFault({ delayMs: 5000 });

		await pressText('Chiudi');
		await advanceTime(5000);

		expect(screen.getByText('Il tuo debrief è pronto')).toBeOnTheScreen();
	});

	it('sends no second request when a pending debrief is reopened', async () => {
		const { api } = await openDebriefWithFault({ delayMs: 5000 });
		jest.spyOn(api, 'buildDebrief');

		await pressText('Chiudi');
		await pressText('Stiamo preparando il tuo debrief');

		expect(api.buildDebrief).not.toHaveBeenCalled();
	});

	it('stores the debrief as read once it is on the screen', async () => {
		const services = await openDebrief();

		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ status: 'done', isDebriefUnread: false },
		]);
	});

	it('opens a finished debrief offline after a relaunch', async () => {
		const services = await openDebrief();
		await triggerEvent(() => services.network.setOnline(false));
		await relaunchApp(services);

		await pressText('parole/min');

		expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
	});

	it('sends the latency, the pauses and the hint count of each turn', async () => {
		const { api } = await renderEndedCall();
		jest.spyOn(api, 'buildDebrief');

		await pressDebriefBanner();

		expect(api.buildDebrief.mock.lastCall[0].turns[1]).toMatchObject({
			latencyMs: 2400,
			pauses: [{ textOffset: 11, durationMs: 1600 }],
			hintCount: 0,
		});
	});

	it('sends the advice of the latest earlier call that has one', async () => {
		const calls = [
			buildCall({ id: 'advised', startedAt: '2027-01-06T08:00:00.000Z', adviceIt: 'fai più domande.' }),
			buildCall({ id: 'unadvised', startedAt: '2027-01-07T08:00:00.000Z', adviceIt: null }),
		];
		const { api } = await renderEndedCall({ records: { calls } });
		jest.spyOn(api, 'buildDebrief');

		await pressDebriefBanner();

		expect(api.buildDebrief.mock.lastCall[0].previousAdviceIt).toBe('fai più domande.');
	});

	it('waits for a tap when the call is opened from the history', async () => {
		const { backend } = await renderEndedCall();

		await pressText('Tutte le call');
		await pressText('Rinnovo con Norvale');
		expect(backend.languageModel.requests).toEqual([]);

		await pressText('Prepara il debrief');
		expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
	});

	it('analyses a call that failed after 120 s', async () => {
		await openDebrief({ callRecord: { status: 'failed', durationSec: 120 } });

		expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
	});
});

describe('Failed debrief request', () => {
	it('keeps the call in processing, with its metrics and transcript', async () => {
		const services = await openDebriefWithFault({ code: 'unavailable' });

		expect(screen.getByText('Il debrief non è arrivato')).toBeOnTheScreen();
		expect(screen.getByText('parole al minuto')).toBeOnTheScreen();
		expect(screen.getByText(COUNTERPART_LINE)).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'calls')).toMatchObject([{ status: 'processing' }]);
	});

	it('does not say that the call is saved when its write has failed', async () => {
		const services = await renderSignedInApp();
		services.transport.setFault('buildDebrief', { code: 'unavailable' });
		services.storage.setFull(true);

		await completeCall(services, []);

		expect(screen.getByText('Il debrief non è arrivato')).toBeOnTheScreen();
		expect(screen.queryByText(/La call è salvata/)).toBeNull();
	});

	it('shows the debrief after "Riprova"', async () => {
		const { transport } = await openDebriefWithFault({ code: 'unavailable' });
		transport.setFault('buildDebrief', null);

		await pressText('Riprova');

		expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
	});

	it('retries when the network returns', async () => {
		const { network } = await renderEndedCall();
		await triggerEvent(() => network.setOnline(false));
		await pressDebriefBanner();

		await triggerEvent(() => network.setOnline(true));

		expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
	});

	it('leads to the Paywall when it is refused', async () => {
		await openDebrief({ subscription: null });

		await pressText('Vedi gli abbonamenti');

		expect(screen.getByText('Annuale')).toBeOnTheScreen();
	});

	it('sends nothing without consent', async () => {
		const { backend } = await openDebrief({
			records: { profiles: [buildProfile({ aiConsentVersion: null })] },
		});

		expect(backend.languageModel.requests).toEqual([]);
	});

	it('shows the debrief once consent is given', async () => {
		await openDebrief({ records: { profiles: [buildProfile({ aiConsentVersion: null })] } });

		await pressText('Leggi e dai il consenso');
		await pressText('Accetto');

		expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
	});
});

describe('Call without a debrief', () => {
	it.each([
		['abandoned', 'Call troppo breve'],
		['failed', 'È caduta la linea'],
	])('shows the reason and the transcript of a short %s call', async (status, expectedTitle) => {
		await renderEndedCall({ callRecord: { status, durationSec: 48 } });

		await pressText('Tutte le call');
		await pressText('Rinnovo con Norvale');

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
		expect(screen.getByText(/servono almeno 2 minuti/)).toBeOnTheScreen();
		expect(screen.getByText(COUNTERPART_LINE)).toBeOnTheScreen();
	});

	it('shows an error when the detail cannot be read', async () => {
		await openDebrief({ records: { callDetails: [] } });

		expect(screen.getByText('Questa call non si apre')).toBeOnTheScreen();
	});
});
