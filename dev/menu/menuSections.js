import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units.js';
import { TEST_LOGINS } from '../testLogins.js';

const MODEL_CALLABLE_NAMES = ['generateScenario', 'nextTurn', 'suggestReply', 'buildDebrief'];
const SLOW_MODEL_DELAY_MS = 9000;

/** A section with `isSetting` shows its current option, which is `selectedLabel`, or else the first one at launch. */
export function buildMenuSections({ services, advanceClock, logIn, reinstallApp, relaunchApp }) {
	const { appState, billing, microphone, network, transport } = services;

	function setModelFault(fault) {
		MODEL_CALLABLE_NAMES.forEach((name) => transport.setFault(name, fault));
	}

	function selectMicrophone(source) {
		microphone.setSource(source);
		// The app reads the microphone permission again when it returns to the foreground.
		appState.setState('active');
	}

	return [
		{
			title: 'Clock',
			options: [
				{ label: '+2 minutes', onSelect: () => advanceClock(2 * MINUTE_MS) },
				{ label: '+1 day', onSelect: () => advanceClock(DAY_MS) },
				{ label: '+5 days', onSelect: () => advanceClock(5 * DAY_MS) },
			],
		},
		{
			title: 'Test login (erases this device)',
			options: [
				{ label: 'New user', onSelect: reinstallApp },
				...Object.entries(TEST_LOGINS).map(([loginName, { label }]) => ({
					label,
					onSelect: () => logIn(loginName),
				})),
			],
		},
		{
			title: 'Microphone',
			isSetting: true,
			selectedLabel: microphone.getSource() === 'fake' ? 'Fake' : 'Device',
			options: [
				{ label: 'Device', onSelect: () => selectMicrophone('device') },
				{ label: 'Fake', onSelect: () => selectMicrophone('fake') },
			],
		},
		{
			title: 'Network',
			isSetting: true,
			options: [
				{ label: 'Online', onSelect: () => network.setOnline(true) },
				{ label: 'Offline', onSelect: () => network.setOnline(false) },
			],
		},
		{
			title: 'Model',
			isSetting: true,
			options: [
				{ label: 'Normal', onSelect: () => setModelFault(null) },
				{ label: 'Slow', onSelect: () => setModelFault({ delayMs: SLOW_MODEL_DELAY_MS }) },
				{ label: 'Failing', onSelect: () => setModelFault({ code: 'unavailable' }) },
			],
		},
		{
			title: 'Next purchase',
			isSetting: true,
			options: ['Purchased', 'Delayed', 'Pending', 'Cancelled', 'Failed'].map((label) => ({
				label,
				onSelect: () => billing.setPurchaseOutcome(label.toLowerCase()),
			})),
		},
		{
			title: 'Events',
			options: [
				{ label: 'Complete pending purchase', onSelect: billing.completePendingPurchase },
				{ label: 'Enter background', onSelect: () => appState.setState('background') },
				{ label: 'Relaunch', onSelect: () => relaunchApp() },
			],
		},
	];
}
