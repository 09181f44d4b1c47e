import { createScriptedMicrophone } from '../../dev/scriptedMicrophone.js';
import { concatenateSamples } from '../../src/domain/audio/pcm.js';
import { encodeWav } from '../../src/domain/audio/wav.js';
import { extractTranscripts } from '../fakes/embeddedTranscript.js';
import { createFakeMicrophone } from '../fakes/fakeMicrophone.js';
import { createVirtualClock } from '../fakes/virtualClock.js';

describe('createScriptedMicrophone', () => {
	let clock;
	let deviceMicrophone;
	let microphone;

	beforeEach(() => {
		clock = createVirtualClock();
		deviceMicrophone = createFakeMicrophone({ clock });
		microphone = createScriptedMicrophone({ deviceMicrophone, clock, initialSource: 'device' });
	});

	it('starts on initialSource', () => {
		microphone.startCapture(jest.fn());

		expect(microphone.getSource()).toBe('device');
		expect(deviceMicrophone.isCapturing()).toBe(true);
	});

	it('moves an open capture to the fake on speakLine', async () => {
		const chunks = [];
		microphone.startCapture((samples) => chunks.push(samples));
		await clock.advanceTime(1000);

		microphone.speakLine('Good morning');
		await clock.advanceTime(2000);

		expect(deviceMicrophone.isCapturing()).toBe(false);
		expect(extractTranscripts(encodeWav(concatenateSamples(chunks)))).toEqual(['Good morning']);
	});

	it('notifies a subscriber when capture starts and stops', () => {
		const capturingStates = [];
		microphone.subscribe(() => capturingStates.push(microphone.isCapturing()));

		microphone.startCapture(jest.fn());
		microphone.stopCapture();

		expect(capturingStates).toEqual([true, false]);
	});

	it('opens no capture when the source changes between captures', () => {
		microphone.setSource('fake');
		microphone.setSource('device');

		expect(deviceMicrophone.getStartCount()).toBe(0);
	});

	it('reports the permission of the current source', async () => {
		deviceMicrophone.setPermission('denied');

		microphone.setSource('fake');

		expect(await microphone.getPermission()).toBe('granted');
	});

	it('rejects when the current source cannot open', async () => {
		deviceMicrophone.failNextStart();

		await expect(microphone.startCapture(jest.fn())).rejects.toThrow('failed to open');
	});
});
