import { screen } from '@testing-library/react-native';
import { convertMsToSamples } from '../../src/domain/audio/pcm.js';
import { encodeWav } from '../../src/domain/audio/wav.js';
import { AUDIO_PATH, COUNTERPART_LINE, openDebrief } from '../support/debriefSteps.js';
import { pressText, selectSegment } from '../support/interactions.js';
import { buildTurn } from '../support/recordBuilders.js';

const PLAY_LABEL = 'Riascolta, minuto 00:05';
const RETRY_LABEL = 'Ridillo, minuto 00:05';

async function openTranscript(options) {
	const services = await openDebrief(options);
	await services.recordings.saveRecording(AUDIO_PATH, encodeWav(new Int16Array(convertMsToSamples(6000))));
	await selectSegment('Trascrizione');
	return services;
}

describe('Trascrizione tab', () => {
	it('marks the filler, the pause and the mistake where they happened', async () => {
		await openTranscript();

		expect(
			screen.getByText('Ehm, I see. pausa 1,6 s It depends of the volume. How many seats?')
		).toBeOnTheScreen();
		expect(screen.getByText('Ehm')).toBeOnTheScreen();
		expect(screen.getByText('of')).toHaveStyle({ textDecorationLine: 'line-through' });
	});

	it('renders only the first turns of a long call', async () => {
		const turns = Array.from({ length: 100 }, (_, index) =>
			buildTurn({ id: `turn-${index}`, text: `Line ${index}` })
		);

		await openTranscript({ detail: { turns } });

		expect(screen.getByText('Line 0')).toBeOnTheScreen();
		expect(screen.queryByText('Line 99')).toBeNull();
	});

	it('plays the recording of a turn', async () => {
		const { recordings } = await openTranscript();

		await pressText(PLAY_LABEL);

		expect(recordings.playedPaths).toEqual([AUDIO_PATH]);
	});

	it('offers no playback when the recording no longer exists', async () => {
		await openDebrief();

		await selectSegment('Trascrizione');

		expect(screen.queryByLabelText(PLAY_LABEL)).toBeNull();
	});

	it('shows an error when playback fails', async () => {
		const { recordings } = await openTranscript();
		await recordings.deleteDirectory('user-1');

		await pressText(PLAY_LABEL);

		expect(screen.getByText('L’audio non è partito. Riprova.')).toBeOnTheScreen();
	});

	it.each([
		['presses "Interrompi"', () => pressText('Interrompi, minuto 00:05')],
		['changes tab', () => selectSegment('Strategia')],
		['retries a turn', () => pressText(RETRY_LABEL)],
		['closes the debrief', () => pressText('Chiudi')],
	])('stops the recording when the user %s', async (_, performAction) => {
		const { recordings } = await openTranscript();
		jest.spyOn(recordings, 'stopPlayback');
		await pressText(PLAY_LABEL);

		await performAction();

		expect(recordings.stopPlayback).toHaveBeenCalled();
	});

	it('stops the speech of another tab, so that a recording cannot overlap it', async () => {
		const { speech } = await openDebrief();
		await pressText('Ascolta: It depends on the volume.');

		await selectSegment('Trascrizione');

		expect(speech.isSpeaking()).toBe(false);
	});

	it('reports a line of the counterpart', async () => {
		const { api } = await openTranscript();
		jest.spyOn(api, 'reportContent');

		await pressText('Altre azioni, minuto 00:00');
		await pressText('Segnala questa frase');
		await pressText('Offensivo o inappropriato');
		await pressText('Invia la segnalazione');

		expect(api.reportContent).toHaveBeenCalledWith(
			expect.objectContaining({ contentType: 'line', content: COUNTERPART_LINE })
		);
	});
});
