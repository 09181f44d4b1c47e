import { randomUUID } from 'node:crypto';
import { planDebrief, planMistakeDismissal } from '../../../src/domain/debrief/debriefChanges.js';
import { readCallRecords } from '../../../src/services/debriefs.js';
import { createRecordStore } from '../../../src/services/storage/recordStore.js';
import { createInMemoryStorage } from '../../fakes/inMemoryStorage.js';
import {
	buildCall,
	buildCallDetail,
	buildMistake,
	buildProfile,
	buildScenario,
} from '../../support/recordBuilders.js';

const NOW = new Date('2027-01-08T09:00:00.000Z');
const MISTAKES = [
	buildMistake({ patternId: 'verbPreposition' }),
	buildMistake({ id: 'mistake-2', patternId: 'beOrHave', said: 'I am agree.', native: 'I agree.' }),
];
const TERMS = [
	{ labelIt: 'Sconto', kind: 'max', target: 5, limit: 10, unit: 'percent', detailIt: null },
	{ labelIt: 'MOQ', kind: 'min', target: 500, limit: 200, unit: 'units', detailIt: null },
];
const NOT_DISCUSSED = { status: 'notDiscussed', agreedValue: null };

/** Holds a call at level 3 with full fluency points. With MISTAKES it scores 54 plus its goal points. */
async function createStore() {
	const recordStore = createRecordStore({ storage: createInMemoryStorage(), uid: 'user-1' });
	await recordStore.saveRecord('profiles', buildProfile());
	await recordStore.saveRecord('callDetails', buildCallDetail({ scenario: buildScenario({ terms: TERMS }) }));
	await recordStore.saveRecord('calls', buildCall({ status: 'processing', score: null, mistakeCount: null }));
	return recordStore;
}

function planAnalysis(recordStore, analysisFields) {
	const analysis = {
		summaryIt: 'Bene.',
		goalAchieved: false,
		goalProgress: 0,
		mistakes: MISTAKES,
		objections: [],
		checks: [],
		termResults: [],
		hasPatternIds: true,
		...analysisFields,
	};
	return planDebrief({ ...readCallRecords(recordStore, 'call-1'), analysis, now: NOW, createId: randomUUID });
}

async function createDebriefedStore(analysisFields) {
	const recordStore = await createStore();
	await recordStore.applyChanges(planAnalysis(recordStore, analysisFields));
	return recordStore;
}

function dismissFirstMistake(recordStore) {
	return recordStore.applyChanges(
		planMistakeDismissal({ ...readCallRecords(recordStore, 'call-1'), mistake: MISTAKES[0], now: NOW })
	);
}

describe('planDebrief', () => {
	it('writes the scored, unread call last', async () => {
		const changes = planAnalysis(await createStore(), { goalProgress: 0.65 });

		expect(changes.at(-1)).toMatchObject({
			collection: 'calls',
			record: { status: 'done', score: 80, mistakeCount: 2, isDebriefUnread: true },
		});
	});

	it('copies the outcome and the advice into the call', async () => {
		const fields = { outcome: 'partial', adviceIt: 'fai una domanda.' };

		const recordStore = await createDebriefedStore(fields);

		expect(recordStore.getRecord('calls', 'call-1')).toMatchObject(fields);
	});

	it.each([
		[
			'the first agreed term',
			[
				{ status: 'met', agreedValue: 5 },
				{ status: 'met', agreedValue: 300 },
			],
			'sconto 5%',
		],
		[
			'a term outside its limit',
			[
				{ status: 'met', agreedValue: 5 },
				{ status: 'outsideLimit', agreedValue: 100 },
			],
			'MOQ 100 unità',
		],
		['an agreed value of 0', [{ status: 'met', agreedValue: 0 }, NOT_DISCUSSED], 'sconto 0%'],
		['null when no figure was agreed', [NOT_DISCUSSED, NOT_DISCUSSED], null],
	])('sets dealSummaryIt to %s', async (_, termResults, expectedSummary) => {
		const recordStore = await createDebriefedStore({ termResults });

		expect(recordStore.getRecord('calls', 'call-1').dealSummaryIt).toBe(expectedSummary);
	});

	it('lists the missed checks in the call', async () => {
		const checks = [
			{ id: 'defendValue', isPassed: true },
			{ id: 'nextStep', isPassed: false },
		];

		const recordStore = await createDebriefedStore({ checks });

		expect(recordStore.getRecord('calls', 'call-1').missedCheckIds).toEqual(['nextStep']);
	});

	it.each([
		{ hasPatternIds: true, expected: ['verbPreposition', 'beOrHave'] },
		{ hasPatternIds: false, expected: null },
	])(
		'sets patternIds to $expected when hasPatternIds is $hasPatternIds',
		async ({ hasPatternIds, expected }) => {
			const recordStore = await createDebriefedStore({ hasPatternIds });

			expect(recordStore.getRecord('calls', 'call-1').patternIds).toEqual(expected);
		}
	);

	it('stores the parts of the score in the debrief', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0.5 });

		expect(recordStore.getRecord('callDetails', 'call-1').debrief).toMatchObject({
			score: 74,
			scoreParts: { goal: 20, accuracy: 24, fluency: 30 },
			newDifficulty: null,
		});
	});

	it('creates a repair card for each mistake, due the next day', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0.5 });

		expect(recordStore.getRecords('repairCards')).toMatchObject([
			{ mistakeId: 'mistake-1', dueAt: '2027-01-09' },
			{ mistakeId: 'mistake-2', dueAt: '2027-01-09' },
		]);
	});

	it('stores a change of level with its time', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0.65 });

		expect(recordStore.getRecords('difficulties')).toMatchObject([
			{ level: 4, lastChangedAt: NOW.toISOString() },
		]);
	});

	it('changes nothing twice when it is repeated after an interrupted write', async () => {
		const recordStore = await createStore();
		await recordStore.applyChanges(planAnalysis(recordStore, { goalProgress: 0.65 }).slice(0, -1));

		await recordStore.applyChanges(planAnalysis(recordStore, { goalProgress: 0.65 }));

		expect(recordStore.getRecords('repairCards')).toHaveLength(2);
		expect(recordStore.getRecords('difficulties')).toMatchObject([{ level: 4 }]);
		expect(recordStore.getRecord('callDetails', 'call-1').debrief.newDifficulty).toBe(4);
	});
});

describe('planMistakeDismissal', () => {
	it('deletes the mistake and its card', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0 });

		await dismissFirstMistake(recordStore);

		expect(recordStore.getRecords('mistakes')).toMatchObject([{ id: 'mistake-2' }]);
		expect(recordStore.getRecords('repairCards')).toMatchObject([{ mistakeId: 'mistake-2' }]);
	});

	it('removes the pattern of the mistake from the call', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0 });

		await dismissFirstMistake(recordStore);

		expect(recordStore.getRecord('calls', 'call-1').patternIds).toEqual(['beOrHave']);
	});

	it('adds 3 points to the score', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0 });

		await dismissFirstMistake(recordStore);

		expect(recordStore.getRecord('calls', 'call-1')).toMatchObject({ score: 57, mistakeCount: 1 });
	});

	it('raises the level when the new score qualifies', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 0.5 });

		await dismissFirstMistake(recordStore);

		expect(recordStore.getRecords('difficulties')).toMatchObject([{ level: 4 }]);
	});

	it('does not raise the level a second time', async () => {
		const recordStore = await createDebriefedStore({ goalProgress: 1 });

		await dismissFirstMistake(recordStore);

		expect(recordStore.getRecords('difficulties')).toMatchObject([{ level: 4 }]);
	});
});
