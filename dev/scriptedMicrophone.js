import { createEmitter } from '../src/domain/emitter.js';
import { createFakeMicrophone } from '../test/fakes/fakeMicrophone.js';

/** The dev entry's microphone: the source 'device' or 'fake'. `speakLine` switches to the fake one. */
export function createScriptedMicrophone({ deviceMicrophone, clock, initialSource }) {
	const microphones = { device: deviceMicrophone, fake: createFakeMicrophone({ clock }) };
	const emitter = createEmitter();
	let source = initialSource;
	let activeListener = null;

	function setActiveListener(listener) {
		activeListener = listener;
		emitter.emit();
	}

	async function startCapture(onSamples) {
		const startedSource = source;
		setActiveListener(onSamples);
		try {
			await microphones[startedSource].startCapture(onSamples);
		} catch (error) {
			// After a switch the capture continues on the other source, so this failure no longer matters.
			if (source === startedSource) {
				setActiveListener(null);
				throw error;
			}
		}
	}

	async function stopCapture() {
		setActiveListener(null);
		await microphones[source].stopCapture();
	}

	function setSource(newSource) {
		if (!Object.keys(microphones).includes(newSource)) {
			throw new Error(`source must be 'device' or 'fake', received '${newSource}'`);
		}
		if (newSource === source) {
			return;
		}
		microphones[source].stopCapture();
		source = newSource;
		emitter.emit();
		if (activeListener) {
			startCapture(activeListener).catch((error) => {
				console.warn(`Capture did not continue on source '${newSource}'`, error);
			});
		}
	}

	return {
		...microphones.fake,
		getPermission: () => microphones[source].getPermission(),
		requestPermission: () => microphones[source].requestPermission(),
		startCapture,
		stopCapture,
		isCapturing: () => activeListener !== null,
		speakLine(text, options) {
			setSource('fake');
			return microphones.fake.speakLine(text, options);
		},
		setSource,
		getSource: () => source,
		/** Notifies when `getSource()` or `isCapturing()` changes. */
		subscribe: emitter.subscribe,
	};
}
