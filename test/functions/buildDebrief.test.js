import { CALL_CHECKS } from '../../constants/callChecks.js';
import { buildMistake, buildScenario } from '../support/recordBuilders.js';
import { buildDebriefRequest, buildTurns } from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

describe('buildDebrief', () => {
	let backend;
	const buildDebrief = (overrides) => backend.callFunction('buildDebrief', buildDebriefRequest(overrides));

	function buildDebriefFromOutput(output, requestOverrides) {
		backend.languageModel.setOutput('buildDebrief', output);
		return buildDebrief(requestOverrides);
	}

	async function verifyMistakes(modelMistakes, requestOverrides) {
		const { mistakes } = await buildDebriefFromOutput(
			{ mistakes: modelMistakes.map(buildMistake) },
			requestOverrides
		);
		return mistakes;
	}

	beforeEach(async () => {
		backend = await createSubscribedBackend();
	});

	it('links a mistake to its turn and to the line that it answered', async () => {
		const turns = buildTurns('Hello.', 'Hi.', 'How much?', 'It depends of the volume.', 'I see.');

		const mistakes = await verifyMistakes([{ said: 'It depends of the volume.' }], { turns });

		expect(mistakes).toMatchObject([{ turnId: 'turn-3', contextLine: 'How much?' }]);
	});

	it('ignores case, punctuation and apostrophe style when it looks for the quotation', async () => {
		const turns = buildTurns('Hello.', 'Well,  I’m AGREE, with you!');

		expect(await verifyMistakes([{ said: "I'm agree with you." }], { turns })).toHaveLength(1);
	});

	it.each([
		['was never said', { said: 'I am agree' }],
		['the counterpart said', { said: 'Can you do better?' }],
		['matches only part of a word', { said: 'ends of the volume' }],
		['has no words', { said: '…' }],
		['changes only case and punctuation', { said: 'the volume', native: 'The volume!' }],
	])('drops a mistake that %s', async (description, mistake) => {
		expect(await verifyMistakes([mistake])).toEqual([]);
	});

	it.each([
		['is important', 0],
		['it depends of volume', 1],
		['we can', 0],
	])('keeps "%s" of a truncated turn %i times', async (said, expectedCount) => {
		const turns = [
			{
				id: 'turn-1',
				speaker: 'user',
				text: 'is important, but it depends of volume and we can',
				isTruncated: true,
			},
		];

		expect(await verifyMistakes([{ said }], { turns })).toHaveLength(expectedCount);
	});

	it('keeps one mistake for each correction', async () => {
		const mistakes = await verifyMistakes([
			{ native: 'It depends on volume.' },
			{ native: 'it depends on volume' },
		]);

		expect(mistakes).toHaveLength(1);
	});

	it('keeps the first 10 of 11 mistakes', async () => {
		const modelMistakes = Array.from({ length: 11 }, (_, index) => ({ native: `Correction ${index}` }));

		expect(await verifyMistakes(modelMistakes)).toMatchObject(modelMistakes.slice(0, 10));
	});

	it('returns the stored debrief on a retry, without asking the model', async () => {
		const firstDebrief = await buildDebrief();

		expect(await buildDebrief()).toEqual(firstDebrief);
		expect(backend.languageModel.requests).toHaveLength(1);
	});

	it('gives concurrent requests the same mistake ids', async () => {
		const [firstDebrief, secondDebrief] = await Promise.all([buildDebrief(), buildDebrief()]);

		expect(secondDebrief.mistakes[0].id).toBe(firstDebrief.mistakes[0].id);
	});

	it('asks the model again after a failure', async () => {
		backend.languageModel.failNextRequests('buildDebrief');
		await expect(buildDebrief()).rejects.toMatchObject({ code: 'unavailable' });

		await expect(buildDebrief()).resolves.toHaveProperty('summaryIt');
	});

	it('keeps a mistake whose pattern is unknown', async () => {
		const mistakes = await verifyMistakes([
			{ patternId: 'none' },
			{ native: 'That depends.', patternId: 'typo' },
		]);

		expect(mistakes).toMatchObject([{ patternId: null }, { patternId: null }]);
	});

	it.each([{ category: 'style' }, { intentIt: '' }])('drops only the mistake with %j', async (fields) => {
		expect(await verifyMistakes([fields, { native: 'That depends.' }])).toMatchObject([
			{ native: 'That depends.' },
		]);
	});

	it('never accepts the mistake itself as an alternative', async () => {
		const acceptedAlternatives = ['it depends of the volume', '', 'That depends on the quantity.'];

		expect(await verifyMistakes([{ acceptedAlternatives }])).toMatchObject([
			{ acceptedAlternatives: ['That depends on the quantity.'] },
		]);
	});

	it('drops an objection that the scenario does not have', async () => {
		const objection = {
			objectionIt: 'Costa troppo',
			explanationIt: 'Hai ceduto.',
			outcome: 'unresolved',
			betterLine: 'Compared with what?',
			betterLineIt: 'Rispetto a che cosa?',
		};

		expect(await buildDebriefFromOutput({ objections: [objection, objection] })).toMatchObject({
			objections: [objection],
		});
	});

	it('offers upgrades only of lines that the user said without a mistake', async () => {
		const turns = buildTurns('Well?', 'Maybe we can. It depends of the volume.');
		const upgrades = ['Maybe we can', 'It depends of the volume', 'Never said'].map((said, index) => ({
			said,
			native: `Stronger ${index}`,
			intentIt: 'Più forte',
			explanationIt: 'Convince di più.',
		}));

		expect(await buildDebriefFromOutput({ upgrades }, { turns })).toMatchObject({
			upgrades: [{ turnId: 'turn-1', said: 'Maybe we can' }],
		});
	});

	it.each(['upgrades', 'freezeLines'])('keeps a debrief whose %s are null', async (field) => {
		const { mistakes } = await buildDebriefFromOutput({ [field]: null });

		expect(mistakes).toHaveLength(1);
	});

	it('formats the advice to follow "La prossima volta:"', async () => {
		const { adviceIt } = await buildDebriefFromOutput({ adviceIt: 'La prossima volta: Fai una domanda.' });

		expect(adviceIt).toBe('fai una domanda.');
	});

	it.each([
		['fai una domanda.', 'followed', { adviceIt: 'fai una domanda.', isFollowed: true }],
		['fai una domanda.', 'notFollowed', { adviceIt: 'fai una domanda.', isFollowed: false }],
		['fai una domanda.', 'notApplicable', null],
		[null, 'followed', null],
	])(
		'reports the previous advice %j with the verdict %s as %j',
		async (previousAdviceIt, previousAdviceVerdict, expectedAdvice) => {
			const { previousAdvice } = await buildDebriefFromOutput(
				{ previousAdviceVerdict },
				{ previousAdviceIt }
			);

			expect(previousAdvice).toEqual(expectedAdvice);
		}
	);

	it('accepts a scenario without terms and turns without timing', async () => {
		const debrief = await buildDebrief({ scenario: buildScenario({ terms: undefined }) });

		expect(debrief).toMatchObject({
			version: 2,
			termResults: [],
			freezes: [],
			mistakes: [{ patternId: 'verbPreposition' }],
		});
	});

	it('accepts a call of 1,200 short turns', async () => {
		const turns = buildTurns(...Array(1200).fill('Yes.'));

		expect(await buildDebrief({ turns })).toMatchObject({ outcome: 'missed' });
	});

	describe('the outcome', () => {
		const SUCCESS = { goalAchieved: true, goalProgress: 0.95, summaryIt: 'Obiettivo raggiunto.' };

		function judgeDeal(kind, termResult) {
			const terms = [{ labelIt: 'Sconto', kind, target: 5, limit: 5, unit: 'percent', detailIt: null }];
			const termResults = [{ termIndex: 0, state: 'settled', noteIt: '', ...termResult }];
			return buildDebriefFromOutput({ ...SUCCESS, termResults }, { scenario: buildScenario({ terms }) });
		}

		it.each([
			['max', { agreedValue: 5 }, 'met', 5],
			['max', { agreedValue: 5.5 }, 'outsideLimit', 5.5],
			['min', { agreedValue: 5 }, 'met', 5],
			['min', { agreedValue: 4 }, 'outsideLimit', 4],
			['min', { agreedValue: 0 }, 'outsideLimit', 0],
			['min', { agreedValue: -1 }, 'missed', null],
			['min', { state: 'open', agreedValue: 0 }, 'missed', null],
			['min', { state: 'notDiscussed', agreedValue: 0 }, 'notDiscussed', null],
			['max', { termIndex: 1, agreedValue: 24 }, 'notDiscussed', null],
		])('judges a %s limit of 5 with %j as %s', async (kind, termResult, status, agreedValue) => {
			const { termResults } = await judgeDeal(kind, termResult);

			expect(termResults).toEqual([{ status, agreedValue, noteIt: null }]);
		});

		it('is achieved within the limit', async () => {
			expect(await judgeDeal('max', { agreedValue: 4 })).toMatchObject({ ...SUCCESS, outcome: 'achieved' });
		});

		it('overrules a model that calls 20% against a limit of 5% a success', async () => {
			expect(await judgeDeal('max', { agreedValue: 20 })).toMatchObject({
				outcome: 'outsideLimit',
				goalAchieved: false,
				goalProgress: 0.25,
				summaryIt: expect.stringContaining('oltre il tuo limite'),
			});
		});

		it('gives at most half of the goal to a success that the model also places outside the limit', async () => {
			const terms = [
				{ labelIt: 'Sconto', kind: 'max', target: 5, limit: 5, unit: 'percent', detailIt: null },
			];
			const output = { ...SUCCESS, isOutsideLimit: true, termResults: [] };

			expect(await buildDebriefFromOutput(output, { scenario: buildScenario({ terms }) })).toMatchObject({
				outcome: 'partial',
				goalProgress: 0.5,
			});
		});

		it('relies on the model for a limit that is only in the text of the goal', async () => {
			expect(await buildDebriefFromOutput({ ...SUCCESS, isOutsideLimit: true })).toMatchObject({
				outcome: 'outsideLimit',
				goalAchieved: false,
			});
		});

		it.each([
			[0.5, 'partial', 0.5],
			[0.49, 'missed', 0.49],
			[30, 'missed', 0.25],
		])(
			'treats a goalProgress of %d without the goal as %s, worth %d',
			async (modelProgress, outcome, goalProgress) => {
				expect(await buildDebriefFromOutput({ goalProgress: modelProgress })).toMatchObject({
					outcome,
					goalProgress,
				});
			}
		);
	});

	describe('the checks', () => {
		const turns = buildTurns('Shall we sign?', 'If you sign for two years, I can offer 8%.');
		const report = {
			id: 'tradeConcession',
			isPassed: true,
			betterLine: 'What do I get?',
			betterLineIt: 'Che cosa ottengo?',
		};

		it('passes a check whose quotation is in a user turn', async () => {
			const quote = 'if you sign for two years';

			const { checks } = await buildDebriefFromOutput({ checks: [{ ...report, quote }] }, { turns });

			expect(checks).toContainEqual({ ...report, quote, betterLine: null, betterLineIt: null });
		});

		it.each(['If you sign for three years', 'Shall we sign?', 'sign', ''])(
			'fails a check with the quotation "%s"',
			async (quote) => {
				const { checks } = await buildDebriefFromOutput({ checks: [{ ...report, quote }] }, { turns });

				expect(checks).toContainEqual({ ...report, isPassed: false, quote: null });
			}
		);

		it.each(Object.keys(CALL_CHECKS))('returns the four checks that the app has for %s', async (callType) => {
			const { checks } = await buildDebriefFromOutput(
				{ checks: [] },
				{ scenario: buildScenario({ callType }) }
			);

			expect(checks).toHaveLength(4);
			expect(checks).toMatchObject(CALL_CHECKS[callType].map(({ id }) => ({ id, isPassed: false })));
		});
	});

	describe('the freezes', () => {
		/** Returns a question and an answer for each of `timings`. */
		function buildTimedTurns(...timings) {
			return timings.flatMap((timing, index) => [
				{ id: `question-${index}`, speaker: 'ai', text: `Question ${index}?` },
				{ id: `answer-${index}`, speaker: 'user', text: 'Well, we can do that.', latencyMs: 500, ...timing },
			]);
		}

		it('picks the two longest, from different turns', async () => {
			const turns = buildTimedTurns(
				{ latencyMs: 3100 },
				{ pauses: [{ textOffset: 6, durationMs: 3500 }] },
				{ latencyMs: 7000, pauses: [{ textOffset: 6, durationMs: 3900 }] }
			);

			const { freezes } = await buildDebrief({ turns });

			expect(freezes).toMatchObject([
				{
					turnId: 'answer-2',
					kind: 'latency',
					durationMs: 7000,
					contextLine: 'Question 2?',
					betterLine: expect.any(String),
				},
				{ turnId: 'answer-1', kind: 'pause', durationMs: 3500, contextLine: 'Question 1?' },
			]);
		});

		it('counts a latency of 2 s only in a turn that needed a hint', async () => {
			const turns = buildTimedTurns({ latencyMs: 2000 }, { latencyMs: 2000, hintCount: 1 });

			expect(await buildDebrief({ turns })).toMatchObject({ freezes: [{ turnId: 'answer-1' }] });
		});

		it('sends latencies, pauses and hints to the model', async () => {
			await buildDebrief({
				turns: buildTimedTurns({
					latencyMs: 4000,
					hintCount: 2,
					pauses: [{ textOffset: 6, durationMs: 1600 }],
				}),
			});

			const [{ transcript }] = backend.languageModel.listInputs('buildDebrief');
			expect(transcript[1]).toMatchObject({
				latencyMs: 4000,
				hintCount: 2,
				pauses: [{ afterWords: 'Well,', durationMs: 1600 }],
			});
		});
	});
});
