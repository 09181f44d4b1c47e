import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { encodeWav } from '../../../src/domain/audio/wav.js';
import { buildSave } from '../../../src/domain/records/changes.js';
import { upgradeRecord } from '../../../src/domain/records/formatUpgrade.js';
import { DAY_MS } from '../../../src/domain/time/units.js';
import {
	buildCall,
	buildDifficulty,
	buildMetrics,
	buildMistake,
	buildProfile,
} from '../../../test/support/recordBuilders.js';
import { planSampleEndedCall, SAMPLE_AUDIO_PATH } from '../../sampleData/sampleEndedCall.js';
import { LONG_SCENARIO_FIELDS } from '../longText.js';

const FORMAT_1_FIXTURE_URL = new URL('../../../test/fixtures/format1.json', import.meta.url);

const OPENING_LINE = 'Good morning. I am calling about the renewal.';
const CLOSING_LINES = [
	'I see your point. If you sign for two years, I can offer eight percent.',
	'I agree with you. We could include a training session for your team.',
	'Our customers save about ten hours a week. Shall we speak again on Thursday to confirm?',
];
const FLAWED_LINES = [
	OPENING_LINE,
	'I see. Can you explain me the problem?',
	'Ehm, I understand. It depends of the volume. Is important to plan it now.',
];
const LINES_BY_CALL_TYPE = {
	discovery: [
		'Good morning. Thank you for your time. How do you handle this today?',
		'I understand. How much does that cost you each month?',
		'We work in this sector since ten years. We handle the setup for you.',
		'Shall we speak again on Thursday for a demo?',
	],
	objection: [
		'Good morning. I am calling about our proposal.',
		'I understand. What is behind that concern?',
		'I don’t know. Our price is very convenient.',
	],
	pitch: [
		'Good morning. Our product is very good. You will save time from the first month.',
		'One of our customers saved a hundred thousand euros in a year.',
		'I can introduce you to a customer like you. We could start with a small pilot.',
		'I am agree with you. We can start small, with a pilot of three months.',
		'Shall we meet the committee next week?',
	],
};
const CONCEDING_LINES = [...FLAWED_LINES, 'Okay. I can offer fifteen percent, with payment at ninety days.'];
const LOOKUPS = [
	{
		italian: 'preventivo',
		english: 'quote',
		example: 'I’ll send you an updated quote today.',
		contextLine: 'Can you put that in writing?',
	},
];
const PRACTICE_PHRASES = ['I agree with you.', 'I will send you the information.'];

async function logInAfterCall(app, callOptions, extraChanges = []) {
	const previousCall = buildCall({
		startedAt: new Date(Date.now() - DAY_MS).toISOString(),
		metrics: buildMetrics({ wpm: 104, hesitations: 9, avgLatencyMs: 2200 }),
		adviceIt: 'chiudi con una data per il prossimo passo.',
	});
	const scenarioFields = { practicePhrases: PRACTICE_PHRASES, ...(app.hasLongText && LONG_SCENARIO_FIELDS) };
	await app.logIn('newSubscriber', [
		buildSave('calls', previousCall),
		buildSave('difficulties', buildDifficulty({ level: 4, lastChangedAt: previousCall.startedAt })),
		buildSave(
			'mistakes',
			buildMistake({ patternId: 'verbPreposition', saved: false, createdAt: previousCall.startedAt })
		),
		...planSampleEndedCall({ ...callOptions, scenarioFields, createId: randomUUID }),
		...extraChanges,
	]);
	await app.callService('recordings', 'saveRecording', SAMPLE_AUDIO_PATH, encodeWav(new Int16Array()));
}

async function openDebrief(
	app,
	callOptions = { lines: [...FLAWED_LINES, ...CLOSING_LINES], lookups: LOOKUPS }
) {
	await logInAfterCall(app, callOptions);
	await app.pressText('Una call aspetta il suo debrief');
}

function planFormat1Records(collection) {
	const { storage } = JSON.parse(readFileSync(FORMAT_1_FIXTURE_URL, 'utf8'));
	return Object.entries(storage)
		.filter(([key]) => key.includes(`/${collection}/`))
		.map(([, text]) => buildSave(collection, upgradeRecord(collection, JSON.parse(text).data, 1)));
}

// The sticky tab bar covers the top of the list.
async function scrollToSection(app, title) {
	await app.page.addStyleTag({ content: '[role="heading"] { scroll-margin-top: 72px }' });
	await app.scrollToText(title);
}

async function captureOverviewAndStrategy(app, screenshotId) {
	await app.waitForText('Rifai la call');
	await app.captureScreenshot(screenshotId);

	await app.pressText('Strategia');
	await app.captureScreenshot(`${screenshotId}-strategy`);
}

export async function captureDebrief(app) {
	await openDebrief(app);
	await app.waitForText('Rifai la call');
	await app.captureScreenshot('debrief');

	await app.pressText('Dettagli');
	await app.captureScreenshot('debrief-score');

	await app.pressText('Ho capito');
	await scrollToSection(app, 'Le parole che hai cercato');
	await app.captureScreenshot('debrief-phrases');

	await app.pressText(/^Altre azioni: /);
	await app.captureScreenshot('debrief-mistake-menu');

	await app.pressText('Non l’ho detto');
	await app.captureScreenshot('debrief-dismiss-confirm');

	await app.pressText('Annulla');
	await app.captureScreenshot('debrief-mistakes');

	await app.pressText('Strategia');
	await app.captureScreenshot('debrief-strategy');

	await scrollToSection(app, 'Le obiezioni nascoste');
	await app.captureScreenshot('debrief-objections');

	await scrollToSection(app, 'I silenzi più lunghi');
	await app.captureScreenshot('debrief-freezes');

	await app.pressText('Trascrizione');
	await app.captureScreenshot('debrief-transcript');

	await app.pressText('Altre azioni, minuto 00:02');
	await app.captureScreenshot('debrief-line-menu');
}

export async function captureDebriefOfEachCallType(app) {
	for (const [callType, lines] of Object.entries(LINES_BY_CALL_TYPE)) {
		await openDebrief(app, { callType, lines });
		await captureOverviewAndStrategy(app, `debrief-${callType}`);
	}
}

export async function captureDealOutsideLimit(app) {
	await openDebrief(app, { lines: CONCEDING_LINES });
	await captureOverviewAndStrategy(app, 'debrief-outside-limit');
}

export async function captureFormat1Debrief(app) {
	await app.logIn('newSubscriber', ['mistakes', 'callDetails', 'calls'].flatMap(planFormat1Records));
	await app.pressText('Progressi');
	await app.pressText('Tutte le call');
	await app.pressText('Rinnovo con Norvale');
	await captureOverviewAndStrategy(app, 'debrief-format-1');
}

export async function captureDebriefRequest(app) {
	await app.callService('transport', 'setFault', 'buildDebrief', { code: 'unavailable' });
	await logInAfterCall(app, { lines: [...FLAWED_LINES, ...CLOSING_LINES] });
	await app.pressText('Tutte le call');
	await app.pressText('Da analizzare');
	await app.waitForText('Manca solo il debrief');
	await app.captureScreenshot('debrief-not-requested');

	await app.pressText('Prepara il debrief');
	await app.waitForText('Riprova');
	await app.captureScreenshot('debrief-error');

	await app.callService('transport', 'setFault', 'buildDebrief', { delayMs: 40_000 });
	await app.pressText('Riprova');
	await app.captureScreenshot('debrief-processing');
}

export async function captureBlockedDebrief(app) {
	const consentWithdrawal = buildSave('profiles', buildProfile({ aiConsentVersion: null }));
	await app.callService('transport', 'setFault', 'buildDebrief', { code: 'permission-denied' });
	await logInAfterCall(app, { lines: FLAWED_LINES }, [consentWithdrawal]);
	await app.pressText('Una call aspetta il suo debrief');
	await app.captureScreenshot('debrief-consent');

	await app.pressText('Leggi e dai il consenso');
	await app.pressText('Accetto');
	await app.waitForText('Vedi gli abbonamenti');
	await app.captureScreenshot('debrief-refused');
}

export async function captureDebriefWithoutMistakes(app) {
	await openDebrief(app, { lines: [OPENING_LINE, ...CLOSING_LINES] });
	await app.waitForText('Nessun errore');
	await app.captureScreenshot('debrief-no-mistakes');

	await openDebrief(app, { lines: ['Hello. Ehm, yes.'] });
	await app.waitForText('Poco da correggere');
	await app.captureScreenshot('debrief-few-words');
}

export async function captureCallsWithoutDebrief(app) {
	await logInAfterCall(app, { lines: FLAWED_LINES.slice(0, 2), durationMs: 48_000 });
	await app.pressText('parole/min');
	await app.captureScreenshot('debrief-unreadable');

	await app.pressText('Chiudi');
	await app.pressText('Tutte le call');
	await app.pressText('Troppo breve');
	await app.captureScreenshot('debrief-short-call');

	await logInAfterCall(app, { lines: FLAWED_LINES.slice(0, 2), durationMs: 48_000, hasFailed: true });
	await app.pressText('Tutte le call');
	await app.pressText('Interrotta');
	await app.waitForText('È caduta la linea');
	await app.captureScreenshot('debrief-failed-call');
}
