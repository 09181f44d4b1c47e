import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import App from '../../App.js';
import {
	dialCall,
	endCall,
	advanceCallTime,
	renderCall,
	speakLine,
	startCall,
} from '../support/callSteps.js';
import { advanceTime, pressText, setAppState, setSwitch, waitUntil } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { createSignedInServices, readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

const GREETING = /^Hello, .+ speaking\.$/;
const USER_LINE = 'I am calling about the renewal.';

async function startSpeaking({ microphone }) {
	microphone.speakLine(USER_LINE, { durationMs: 10_000 });
	await advanceTime(1000);
}

describe('Call', () => {
	describe('turns', () => {
		it('rings, with the AI label, until the counterpart answers', async () => {
			const { transport } = await renderSignedInApp();
			transport.setFault('nextTurn', { delayMs: 2000 });

			await dialCall();

			expect(screen.getByText('Sta squillando')).toBeOnTheScreen();
			expect(screen.getByText(/voce AI/)).toBeOnTheScreen();
			expect(screen.getByLabelText('Spunto')).toBeDisabled();
		});

		it('stops the counterpart at a tap on the portrait', async () => {
			const { microphone, speech } = await renderSignedInApp();
			await dialCall();

			await pressText('Prendi la parola');

			expect(speech.isSpeaking()).toBe(false);
			expect(microphone.isCapturing()).toBe(true);
		});

		it('shows the reply countdown only from the first audio buffer', async () => {
			await renderSignedInApp();
			await dialCall();
			await pressText('Prendi la parola');

			await advanceTime(299);
			expect(screen.queryByText(/Tocca a te/)).toBeNull();

			await advanceTime(1);
			expect(screen.getByText('Tocca a te · 7 s')).toBeOnTheScreen();
		});

		it('plays one haptic for each reply window', async () => {
			const { haptics } = await renderCall();

			await pressText('Spunto');

			expect(haptics.countImpacts()).toBe(1);
		});

		it('closes the microphone and waits for the reply at "Ho finito"', async () => {
			const services = await renderCall();
			services.transport.setFault('nextTurn', { delayMs: 2000 });
			await startSpeaking(services);

			await pressText('Ho finito');

			expect(screen.getByText('Sta pensando')).toBeOnTheScreen();
			expect(services.microphone.isCapturing()).toBe(false);
		});
	});

	describe('a slow reply', () => {
		it('shows a notice from 12 s', async () => {
			const services = await renderCall();
			services.transport.setFault('nextTurn', { delayMs: 20_000 });
			await startSpeaking(services);
			await pressText('Ho finito');

			await advanceTime(11_999);
			expect(screen.queryByText(/^La risposta tarda/)).toBeNull();

			await advanceTime(1);
			expect(screen.getByText(/^La risposta tarda/)).toBeOnTheScreen();
		});
	});

	describe('controls', () => {
		it('holds the reply window while muted', async () => {
			const { microphone } = await renderCall();

			await pressText('Muto');
			await advanceTime(10_000);

			expect(screen.getByText('Microfono spento')).toBeOnTheScreen();
			expect(screen.getByLabelText('Muto')).toBeChecked();
			expect(microphone.isCapturing()).toBe(false);
		});

		it('repeats the last line more slowly at "Ripeti"', async () => {
			const { speech } = await renderCall();

			await pressText('Ripeti');

			const [greeting, repetition] = speech.utterances;
			expect(repetition.text).toBe(greeting.text);
			expect(repetition.speed).toBeLessThan(greeting.speed);
		});

		it('keeps a hint visible while the user speaks', async () => {
			const services = await renderCall();

			await pressText('Spunto');
			await startSpeaking(services);

			expect(screen.getByText('Thanks for your time. I’m calling about…')).toBeOnTheScreen();
		});

		it('shows no countdown while a hint loads', async () => {
			const { transport } = await renderCall();
			transport.setFault('suggestReply', { delayMs: 2000 });

			await pressText('Spunto');

			expect(screen.getByText('Cerchiamo le parole…')).toBeOnTheScreen();
			expect(screen.getByText('Tocca a te')).toBeOnTheScreen();
		});
	});

	describe('captions', () => {
		it('shows the line that the counterpart speaks', async () => {
			await renderSignedInApp();

			await dialCall();

			expect(screen.getByText('Sta parlando')).toBeOnTheScreen();
			expect(screen.getByText(GREETING)).toBeOnTheScreen();
		});

		it('hides the line and stores the choice when captions are turned off', async () => {
			const services = await renderCall();

			await pressText('Opzioni');
			await setSwitch('Sottotitoli', false);

			expect(screen.queryByText(GREETING)).toBeNull();
			expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ areCaptionsEnabled: false }]);
		});

		it('shows a line whose speech failed although captions are off', async () => {
			const profiles = [buildProfile({ areCaptionsEnabled: false })];
			const { speech } = await renderSignedInApp({ records: { profiles } });
			speech.failNextUtterance();

			await dialCall();

			expect(screen.getByText(GREETING)).toBeOnTheScreen();
		});
	});

	describe('timer', () => {
		it.each([
			[659_000, '10:59', / · Livello \d+$/],
			[660_000, '11:00', /^Ultimo minuto/],
		])('shows the time and its guidance after %i ms', async (elapsedMs, timerText, guidance) => {
			await renderSignedInApp();
			await dialCall();

			await advanceCallTime(elapsedMs);

			expect(screen.getByText(timerText)).toBeOnTheScreen();
			expect(screen.getByText(guidance)).toBeOnTheScreen();
		});
	});

	describe('rendering', () => {
		it('renders once a second for the timer, not for each audio buffer', async () => {
			const services = await createSignedInServices();
			const onRender = jest.fn();
			render(
				<Profiler id="app" onRender={onRender}>
					<App services={services} />
				</Profiler>
			);
			await advanceTime(0);
			await startCall(services);
			await startSpeaking(services);
			onRender.mockClear();

			for (let bufferIndex = 0; bufferIndex < 30; bufferIndex += 1) {
				await advanceTime(100);
			}

			expect(onRender).toHaveBeenCalledTimes(3);
		});

		it('does not render the controls when the timers tick', async () => {
			await renderCall();
			const initialProps = screen.getByText('Termina').props;

			await advanceTime(3000);

			expect(screen.getByText('Termina').props).toBe(initialProps);
		});
	});

	describe('screen readers', () => {
		it('announces nothing during the conversation', async () => {
			const services = await renderCall();
			AccessibilityInfo.announceForAccessibility.mockClear();

			await pressText('Spunto');
			await speakLine(services, USER_LINE);

			expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
		});

		it('announces a pause', async () => {
			const { appState } = await renderCall();

			await setAppState(appState, 'background');

			expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Call in pausa');
		});
	});

	describe('wake lock', () => {
		it('is held while the call runs', async () => {
			const { wakeLock } = await renderCall();

			expect(wakeLock.isHeld()).toBe(true);
		});

		it('is released by a pause', async () => {
			const { microphone, wakeLock } = await renderCall();

			microphone.stallBuffers();
			await waitUntil(() => !microphone.isCapturing());

			expect(wakeLock.isHeld()).toBe(false);
		});

		it('is released when the call ends', async () => {
			const { wakeLock } = await renderCall();

			await endCall();

			expect(wakeLock.isHeld()).toBe(false);
		});
	});
});
