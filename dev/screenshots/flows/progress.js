import { buildSave } from '../../../src/domain/records/changes.js';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units.js';
import {
	buildCallHistory,
	DECLINING_CALL_RESULTS,
	FIVE_CALL_RESULTS,
} from '../../../test/support/callHistories.js';
import { buildCall } from '../../../test/support/recordBuilders.js';
import { LONG_SCENARIO_FIELDS } from '../longText.js';

function planCall(id, ageMs, overrides) {
	const startedAt = new Date(Date.now() - ageMs).toISOString();
	return buildSave('calls', buildCall({ id, startedAt, ...overrides }));
}

export async function captureProgress(app) {
	await app.logIn('subscriber');
	await app.pressText('Progressi');
	await app.waitForText(/^Parole al minuto:/);
	await app.captureScreenshot('progress');

	await app.pressText('7 giorni');
	await app.pressText(/^Parole al minuto:/);
	await app.captureScreenshot('progress-selected-point');

	await app.pressText('90 giorni');
	await app.captureScreenshot('progress-90-days');

	await app.scrollToText('Il tuo orecchio');
	await app.captureScreenshot('progress-categories');

	await app.scrollToText('Gli errori che tornano');
	await app.captureScreenshot('progress-patterns');
}

export async function captureMistakePattern(app) {
	await app.logIn('subscriber');
	await app.pressText('Progressi');
	await app.pressText('Falsi amici');
	await app.captureScreenshot('mistake-pattern');
}

export async function captureShortHistories(app) {
	const resultsByName = {
		'one-call': FIVE_CALL_RESULTS.slice(-1),
		'five-calls': FIVE_CALL_RESULTS,
		'few-words': [{ daysAgo: 1 }, { daysAgo: 0, wordCount: 12 }],
		declining: DECLINING_CALL_RESULTS,
	};
	for (const [name, results] of Object.entries(resultsByName)) {
		const calls = buildCallHistory(results, Date.now());
		await app.logIn(
			'newSubscriber',
			calls.map((callRecord) => buildSave('calls', callRecord))
		);
		await app.pressText('No, grazie');
		await app.captureScreenshot(`home-${name}`);

		await app.pressText('Progressi');
		await app.captureScreenshot(`progress-${name}`);
	}
}

export async function captureEmptyProgress(app) {
	await app.logIn('newSubscriber');
	await app.pressText('Progressi');
	await app.captureScreenshot('progress-empty');

	await app.logIn('newSubscriber', [planCall('only-call', 10 * DAY_MS)]);
	await app.pressText('Progressi');
	await app.pressText('7 giorni');
	await app.captureScreenshot('progress-empty-period');
}

export async function captureCallHistory(app) {
	const title = app.hasLongText ? LONG_SCENARIO_FIELDS.title : 'Pitch al CFO';
	await app.logIn('subscriber', [
		planCall('processing-call', 90 * MINUTE_MS, { status: 'processing', callType: 'pitch', title }),
		planCall('abandoned-call', DAY_MS, {
			status: 'abandoned',
			callType: 'objection',
			title: '«Ci devo pensare»',
			durationSec: 48,
		}),
		planCall('failed-call', 2 * DAY_MS, { status: 'failed', durationSec: 75 }),
	]);
	await app.pressText('Progressi');
	await app.pressText('Tutte le call');
	await app.captureScreenshot('call-history');
}
