import { screen } from '@testing-library/react-native';
import { buildCallHistory, FIVE_CALL_RESULTS } from '../support/callHistories.js';
import { pressText } from '../support/interactions.js';
import { buildCall, buildProfile } from '../support/recordBuilders.js';
import { createSignedInServices, relaunchApp, renderApp, renderSignedInApp } from '../support/renderApp.js';

describe('The weekly summary on Home', () => {
	const calls = buildCallHistory(FIVE_CALL_RESULTS);

	async function openHomeOnMonday(records) {
		const services = await createSignedInServices({ records });
		jest.setSystemTime(new Date('2027-01-11T09:00:00'));
		await renderApp(services);
		return services;
	}

	it('sums up the previous week on a Monday', async () => {
		await openHomeOnMonday({ calls });

		expect(screen.getByText('Dal 4 gen al 10 gen')).toBeOnTheScreen();
		expect(screen.getByLabelText('3 call')).toBeOnTheScreen();
		expect(screen.getByLabelText('12 minuti')).toBeOnTheScreen();
		expect(screen.getByText('Punteggio migliore: 71')).toBeOnTheScreen();
	});

	it('sums up the last 7 days before the trial ends', async () => {
		await renderSignedInApp({
			subscription: { plan: 'trial', expiresAt: '2027-01-09T09:00:00.000Z' },
			records: { calls },
		});

		expect(screen.getByText('Dal 2 gen all’8 gen')).toBeOnTheScreen();
		expect(screen.getByLabelText('5 call')).toBeOnTheScreen();
	});

	it('counts every call of at least 2 minutes, also without a score', async () => {
		await openHomeOnMonday({
			calls: buildCallHistory([
				{ daysAgo: 2, wordCount: 19 },
				{ daysAgo: 1, status: 'processing', score: null },
				{ daysAgo: 0, status: 'abandoned', durationSec: 60, score: null },
			]),
		});

		expect(screen.getByLabelText('2 call')).toBeOnTheScreen();
	});

	it('is hidden after a week without practice', async () => {
		await openHomeOnMonday({ calls: calls.slice(0, 1) });

		expect(screen.queryByText('La settimana scorsa')).toBeNull();
	});

	it('stays closed after a restart', async () => {
		const services = await openHomeOnMonday({ calls });

		await pressText('Chiudi il riepilogo');
		await relaunchApp(services);

		expect(screen.queryByText('La settimana scorsa')).toBeNull();
	});
});

describe('The reminder offer on Home', () => {
	const OFFER_TITLE = 'Vuoi un promemoria?';

	function openHome({ calls = [buildCall()], ...profileFields } = {}) {
		const profiles = [buildProfile({ hasSeenReminderOffer: false, ...profileFields })];
		return renderSignedInApp({ records: { profiles, calls } });
	}

	it.each([
		{ calls: [] },
		{ reminderTime: '19:00' },
		{ lastReminderTime: '19:00' },
		{ hasSeenRecoveryPrompt: false },
	])('is hidden with %j', async (options) => {
		await openHome(options);

		expect(screen.queryByText(OFFER_TITLE)).toBeNull();
	});

	it('appears once the recovery prompt is answered', async () => {
		await openHome({ hasSeenRecoveryPrompt: false });

		await pressText('No, grazie');

		expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
	});

	it('schedules the reminder and opens its time when accepted', async () => {
		const { reminders } = await openHome();

		await pressText('Sì, avvisami');

		expect(reminders.listReminders()).toMatchObject([{ hour: 8, minute: 30 }]);
		expect(screen.getByText('A che ora?')).toBeOnTheScreen();
	});

	it('offers the system settings when notifications are denied', async () => {
		const { reminders } = await openHome();
		reminders.setPermission('denied');

		await pressText('Sì, avvisami');

		expect(screen.getByRole('button', { name: 'Apri impostazioni' })).toBeOnTheScreen();
	});

	it('does not return after it is declined', async () => {
		const services = await openHome();

		await pressText('No, grazie');
		await relaunchApp(services);

		expect(screen.queryByText(OFFER_TITLE)).toBeNull();
	});
});
