import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time/units.js';
import { completeCall } from '../support/callSteps.js';
import { pressText, waitUntil } from '../support/interactions.js';
import { relaunchApp, renderSignedInApp } from '../support/renderApp.js';

const LINES_WITH_THREE_MISTAKES = [
	'Thanks for your time. Can you explain me the problem?',
	'I understand your point. It depends of the volume.',
	'I am agree with you. We could include a training session.',
];

describe('Acceptance check 5: saved mistakes', () => {
	it('lists 3 due cards on the day after a debrief with 3 saved mistakes', async () => {
		const services = await renderSignedInApp();
		await completeCall(services, LINES_WITH_THREE_MISTAKES);
		await waitUntil(() => screen.queryAllByText('Salva nei ripassi').length === 3);

		jest.setSystemTime(Date.now() + DAY_MS);
		await relaunchApp(services);
		await pressText('Ripassi');

		expect(screen.getByText('3 ripassi per oggi')).toBeOnTheScreen();
		expect(screen.getAllByText('Da ripassare')).toHaveLength(3);
	});
});
