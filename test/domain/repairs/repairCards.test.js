import {
	planCardDeletion,
	planMistakeDeletion,
	planMistakeSaves,
	planMistakeUnsave,
	planPhraseSave,
} from '../../../src/domain/repairs/repairCards.js';
import { buildMistake, buildRepairCard } from '../../support/recordBuilders.js';

const NOW = new Date('2027-01-08T09:00:00+01:00');
const NORMALIZED_NATIVE = 'we can not offer fifteen percent';
const OLD_MISTAKE = buildMistake({
	id: 'old',
	native: "We can't offer 15%.",
	createdAt: '2027-01-01T08:00:00.000Z',
});
const NEW_MISTAKE = buildMistake({
	id: 'new',
	native: 'we cannot offer fifteen percent',
	createdAt: '2027-01-08T08:00:00.000Z',
});
const SAVED_PHRASE = { ...NEW_MISTAKE, id: 'phrase', turnId: null, said: null };

function buildCardWithMistakes(mistakeIds, overrides) {
	return buildRepairCard({
		normalizedNative: NORMALIZED_NATIVE,
		mistakeId: mistakeIds.at(-1),
		mistakeIds,
		...overrides,
	});
}

function planSaves(mistakesToSave, { mistakes = [], cards = [] } = {}) {
	let idCount = 0;
	return planMistakeSaves({
		mistakesToSave,
		mistakes,
		cards,
		now: NOW,
		createId: () => `created-${++idCount}`,
	});
}

function listRecords(changes, collection) {
	return changes.filter((change) => change.collection === collection).map((change) => change.record);
}

describe('planMistakeSaves', () => {
	it('stores the mistake as saved, then a new card that is due on the next day', () => {
		const changes = planSaves([{ ...NEW_MISTAKE, saved: false }]);

		expect(changes).toEqual([
			{ collection: 'mistakes', id: 'new', record: { ...NEW_MISTAKE, saved: true } },
			{
				collection: 'repairCards',
				id: 'created-1',
				record: {
					id: 'created-1',
					mistakeId: 'new',
					mistakeIds: ['new'],
					normalizedNative: NORMALIZED_NATIVE,
					ease: 2.5,
					intervalDays: 0,
					repetitions: 0,
					dueAt: '2027-01-09',
					lastGrade: null,
					lastReviewedOn: null,
					suspended: false,
				},
			},
		]);
	});

	it('creates one card for each distinct native phrase', () => {
		const changes = planSaves([OLD_MISTAKE, buildMistake({ id: 'other' }), NEW_MISTAKE]);

		expect(listRecords(changes, 'repairCards')).toMatchObject([
			{ mistakeIds: ['old', 'new'] },
			{ mistakeIds: ['other'] },
		]);
	});

	it('merges a repeated mistake into the stored card', () => {
		const changes = planSaves([NEW_MISTAKE], {
			mistakes: [OLD_MISTAKE],
			cards: [buildCardWithMistakes(['old'])],
		});

		expect(listRecords(changes, 'repairCards')).toMatchObject([
			{ id: 'card-1', mistakeId: 'new', mistakeIds: ['old', 'new'] },
		]);
	});

	describe('with a normalizedNative that predates a normalization rule', () => {
		const records = {
			mistakes: [{ ...OLD_MISTAKE, native: 'You know it’s late.' }],
			cards: [buildCardWithMistakes(['old'], { normalizedNative: 'it is late' })],
		};

		it.each(['You know it’s late.', "you know it's late"])('merges %j', (native) => {
			const changes = planSaves([{ ...NEW_MISTAKE, native }], records);

			expect(listRecords(changes, 'repairCards')).toMatchObject([{ mistakeIds: ['old', 'new'] }]);
		});

		it('merges two mistakes of one debrief', () => {
			const mistakesToSave = ['new', 'newer'].map((id) => ({
				...NEW_MISTAKE,
				id,
				native: 'You know it’s late.',
			}));

			const changes = planSaves(mistakesToSave, records);

			expect(listRecords(changes, 'repairCards')).toMatchObject([{ mistakeIds: ['old', 'new', 'newer'] }]);
		});

		it('does not merge the phrase that now has that normalized form', () => {
			const changes = planSaves([{ ...NEW_MISTAKE, native: 'It is late.' }], records);

			expect(listRecords(changes, 'repairCards')).toMatchObject([{ mistakeIds: ['new'] }]);
		});
	});

	it('restarts the schedule of a merged card and keeps its ease', () => {
		const card = buildCardWithMistakes(['old'], {
			ease: 2.1,
			intervalDays: 20,
			repetitions: 4,
			dueAt: '2027-01-25',
			suspended: true,
		});

		const changes = planSaves([NEW_MISTAKE], { mistakes: [OLD_MISTAKE], cards: [card] });

		expect(listRecords(changes, 'repairCards')).toMatchObject([
			{ ease: 2.1, intervalDays: 0, repetitions: 0, dueAt: '2027-01-09', suspended: false },
		]);
	});

	it('keeps the due date of a merged card that is overdue', () => {
		const card = buildCardWithMistakes(['old'], { dueAt: '2027-01-02' });

		const changes = planSaves([NEW_MISTAKE], { mistakes: [OLD_MISTAKE], cards: [card] });

		expect(listRecords(changes, 'repairCards')).toMatchObject([{ dueAt: '2027-01-02' }]);
	});

	it('keeps the card on the newest mistake when an older one is saved again', () => {
		const changes = planSaves([OLD_MISTAKE], {
			mistakes: [OLD_MISTAKE, NEW_MISTAKE],
			cards: [buildCardWithMistakes(['new'])],
		});

		expect(listRecords(changes, 'repairCards')).toMatchObject([
			{ mistakeId: 'new', mistakeIds: ['old', 'new'] },
		]);
	});

	it('changes no card when the same mistakes are saved twice', () => {
		const mistakes = [OLD_MISTAKE, NEW_MISTAKE];
		const cards = listRecords(planSaves(mistakes), 'repairCards');

		const changes = planSaves(mistakes, { mistakes, cards });

		expect(listRecords(changes, 'repairCards')).toEqual([]);
	});
});

describe('planPhraseSave', () => {
	function savePhrase(cards) {
		const options = {
			phrase: SAVED_PHRASE,
			mistakes: [OLD_MISTAKE],
			cards,
			now: NOW,
			createId: () => 'created',
		};
		return listRecords(planPhraseSave(options), 'repairCards')[0];
	}

	it('creates a card that is due on the next day', () => {
		expect(savePhrase([])).toMatchObject({ mistakeId: 'phrase', dueAt: '2027-01-09' });
	});

	it('keeps the schedule of a card that is being learned', () => {
		const schedule = { intervalDays: 20, repetitions: 4, dueAt: '2027-01-25' };

		expect(savePhrase([buildCardWithMistakes(['old'], schedule)])).toMatchObject(schedule);
	});

	it('keeps a stored card on its mistake', () => {
		expect(savePhrase([buildCardWithMistakes(['old'])])).toMatchObject({
			mistakeId: 'old',
			mistakeIds: ['phrase', 'old'],
		});
	});

	it('resumes a suspended card', () => {
		expect(savePhrase([buildCardWithMistakes(['old'], { suspended: true })]).suspended).toBe(false);
	});
});

describe('planMistakeUnsave', () => {
	it('deletes the card, then stores the mistake as not saved', () => {
		expect(planMistakeUnsave({ mistake: NEW_MISTAKE, cards: [buildCardWithMistakes(['new'])] })).toEqual([
			{ collection: 'repairCards', id: 'card-1', record: null },
			{
				collection: 'mistakes',
				id: 'new',
				record: {
					...NEW_MISTAKE,
					saved: false,
					previousSchedule: expect.objectContaining({ dueAt: '2027-01-08' }),
				},
			},
		]);
	});

	it('points a shared card at the newest remaining mistake', () => {
		const cards = [buildCardWithMistakes(['oldest', 'old', 'new'])];

		const changes = planMistakeUnsave({ mistake: NEW_MISTAKE, cards });

		expect(listRecords(changes, 'repairCards')).toEqual([buildCardWithMistakes(['oldest', 'old'])]);
	});

	it('changes no card when the mistake is already detached', () => {
		const changes = planMistakeUnsave({ mistake: NEW_MISTAKE, cards: [buildCardWithMistakes(['old'])] });

		expect(listRecords(changes, 'repairCards')).toEqual([]);
	});
});

describe('planMistakeDeletion', () => {
	it('deletes the card, then the mistake', () => {
		expect(planMistakeDeletion({ mistake: NEW_MISTAKE, cards: [buildCardWithMistakes(['new'])] })).toEqual([
			{ collection: 'repairCards', id: 'card-1', record: null },
			{ collection: 'mistakes', id: 'new', record: null },
		]);
	});

	it('keeps a card that another mistake shares', () => {
		const changes = planMistakeDeletion({
			mistake: OLD_MISTAKE,
			cards: [buildCardWithMistakes(['old', 'new'])],
		});

		expect(listRecords(changes, 'repairCards')).toEqual([buildCardWithMistakes(['new'])]);
	});
});

describe('planCardDeletion', () => {
	it('deletes a saved phrase with its card', () => {
		const changes = planCardDeletion({ card: buildCardWithMistakes(['phrase']), mistakes: [SAVED_PHRASE] });

		expect(changes).toContainEqual({ collection: 'mistakes', id: 'phrase', record: null });
	});

	it('stores the mistakes of the card as not saved, then deletes the card', () => {
		const mistakes = [OLD_MISTAKE, buildMistake({ id: 'other' }), NEW_MISTAKE];

		expect(planCardDeletion({ card: buildCardWithMistakes(['old', 'new']), mistakes })).toEqual([
			{ collection: 'mistakes', id: 'old', record: { ...OLD_MISTAKE, saved: false } },
			{ collection: 'mistakes', id: 'new', record: { ...NEW_MISTAKE, saved: false } },
			{ collection: 'repairCards', id: 'card-1', record: null },
		]);
	});
});
