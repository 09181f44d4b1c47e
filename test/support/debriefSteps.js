import { pressText } from './interactions.js';
import { buildCall, buildCallDetail, buildTurn } from './recordBuilders.js';
import { renderSignedInApp } from './renderApp.js';

export const COUNTERPART_LINE = 'Can you do better on the price?';
export const AUDIO_PATH = 'user-1/call-1/turn-2.wav';

const TURNS = [
	buildTurn({
		id: 'turn-1',
		speaker: 'ai',
		text: COUNTERPART_LINE,
		startMs: 0,
		speakingMs: 2000,
		latencyMs: null,
	}),
	buildTurn({
		id: 'turn-2',
		text: 'Ehm, I see. It depends of the volume. How many seats?',
		audioPath: AUDIO_PATH,
		startMs: 5000,
		speakingMs: 6000,
		latencyMs: 2400,
		pauseCount: 1,
		pauses: [{ textOffset: 11, durationMs: 1600 }],
	}),
];

// With the mistake in TURNS and full fluency points, the score is 12 + 27 + 30 = 69.
const ANALYSIS = {
	summaryIt: 'Hai difeso il prezzo.',
	goalAchieved: false,
	goalProgress: 0.3,
	objections: [
		{
			objectionIt: 'Un concorrente costa meno',
			outcome: 'unresolved',
			explanationIt: 'Non hai chiesto che cosa include.',
			betterLine: 'What does their quote include?',
		},
	],
};

/** Opens Home with one call that awaits its debrief. `callRecord`, `detail` and `analysis` override their fields. */
export async function renderEndedCall({ callRecord, detail, analysis, records, subscription } = {}) {
	const endedCall = buildCall({ status: 'processing', score: null, mistakeCount: null, ...callRecord });
	const services = await renderSignedInApp({
		subscription,
		records: {
			callDetails: [buildCallDetail({ turns: TURNS, ...detail })],
			...records,
			calls: [endedCall, ...(records?.calls ?? [])],
		},
	});
	services.backend.languageModel.setOutput('buildDebrief', { ...ANALYSIS, ...analysis });
	return services;
}

export function pressDebriefBanner() {
	return pressText('Una call aspetta il suo debrief');
}

/** Takes the options of renderEndedCall, and resolves with the services. */
export async function openDebrief(options) {
	const services = await renderEndedCall(options);
	await pressDebriefBanner();
	return services;
}
