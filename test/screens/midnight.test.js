import { screen } from '@testing-library/react-native';
import { DRILL_ITEM_COUNT } from '../../constants/drillModes.js';
import { completeCall } from '../support/callSteps.js';
import { repeatStep } from '../support/drillSteps.js';
import { fillField, pressElement, pressText } from '../support/interactions.js';
import { buildRepairSession } from '../support/recordBuilders.js';
import { createSignedInServices, relaunchApp, renderApp } from '../support/renderApp.js';

const BEFORE_MIDNIGHT = new Date('2027-01-08T23:59');
const AFTER_MIDNIGHT = new Date('2027-01-09T00:01');

/** Opens Home a minute before the end of 8 January, with one review on `reviewDate`. */
async function launchBeforeMidnight(reviewDate) {
	const services = await createSignedInServices({
		records: { repairSessions: [buildRepairSession({ localDate: reviewDate })] },
	});
	jest.setSystemTime(BEFORE_MIDNIGHT);
	await renderApp(services);
	return services;
}

async function answerEarItem() {
	if (screen.queryByLabelText('La frase, in inglese')) {
		fillField('La frase, in inglese', 'Any answer');
		await pressText('Controlla');
	} else {
		await pressElement(screen.getAllByText(/[.?]$/).at(-1));
	}
}

async function openLastEarItem() {
	await pressText('Palestra d’ascolto');
	await repeatStep(DRILL_ITEM_COUNT - 1, async () => {
		await answerEarItem();
		await pressText('Avanti');
	});
}

describe('An activity that crosses midnight', () => {
	it('counts a call, and its minutes, for the day on which it ends', async () => {
		const services = await launchBeforeMidnight('2027-01-08');

		await completeCall(services, ['It depends on the volume.']);
		await relaunchApp(services);

		expect(screen.getByLabelText('Serie di allenamento: 2 giorni')).toBeOnTheScreen();
		expect(screen.getByText('Oggi 2 minuti su 10')).toBeOnTheScreen();
	});

	it('counts a drill for the day of its last answer', async () => {
		const services = await launchBeforeMidnight('2027-01-08');
		await openLastEarItem();

		jest.setSystemTime(AFTER_MIDNIGHT);
		await answerEarItem();
		await relaunchApp(services);

		expect(screen.getByLabelText('Serie di allenamento: 2 giorni')).toBeOnTheScreen();
	});

	it('does not move a drill whose summary opens on the next day', async () => {
		const services = await launchBeforeMidnight('2027-01-07');
		await openLastEarItem();
		await answerEarItem();

		jest.setSystemTime(AFTER_MIDNIGHT);
		await pressText('Avanti');
		await relaunchApp(services);

		expect(screen.getByLabelText('Serie di allenamento: 2 giorni')).toBeOnTheScreen();
	});
});
