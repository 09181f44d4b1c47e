import { screen } from '@testing-library/react-native';
import { LEARNER_LINES } from '../fakes/learnerLines.js';
import { endCall, speakLine, startCall } from '../support/callSteps.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

async function speakForDuration(services, durationMs) {
	const endMs = Date.now() + durationMs;
	for (let turnIndex = 0; Date.now() < endMs; turnIndex += 1) {
		await speakLine(services, LEARNER_LINES[turnIndex % LEARNER_LINES.length]);
	}
}

/** Returns the element that a screen reader reads as one: the metric's value, then its label. */
function getMetricTile(label) {
	let element = screen.getByText(label).parent;
	while (!element.props.accessible) {
		element = element.parent;
	}
	return element;
}

describe('Acceptance check 3: negotiation call', () => {
	it('shows the metrics and a corrected mistake after a call of 3 minutes', async () => {
		const services = await renderSignedInApp();
		await startCall(services);
		await speakForDuration(services, 180_000);

		await endCall();

		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ callType: 'negotiation', status: 'done' },
		]);
		expect(getMetricTile('parole al minuto')).toHaveTextContent(/^1\d\d/);
		expect(getMetricTile('esitazioni')).toHaveTextContent(/^[1-9]/);
		expect(getMetricTile('per rispondere')).toHaveTextContent(/^0,[1-9]\ss/);
		const mistakes = await readStoredRecords(services, 'mistakes');
		const { explanationIt } = mistakes.find(({ said }) => said === 'It depends of the volume.');
		expect(screen.getByText('It depends of the volume.')).toBeOnTheScreen();
		expect(screen.getByText('It depends on the volume.')).toBeOnTheScreen();
		expect(screen.getByText(explanationIt)).toBeOnTheScreen();
	});
});
