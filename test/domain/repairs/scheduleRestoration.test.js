import {
	planCardDeletion,
	planMistakeDeletion,
	planMistakeResave,
	planMistakeSaves,
	planMistakeUnsave,
} from '../../../src/domain/repairs/repairCards.js';
import { buildMistake, buildRepairCard } from '../../support/recordBuilders.js';

const NOW = new Date('2027-01-08T09:00:00.000Z');
const LEARNED_SCHEDULE = {
	intervalDays: 8,
	repetitions: 3,
	dueAt: '2027-01-15',
	lastReviewedOn: '2027-01-07',
	suspended: true,
};
const LEARNED_CARD = buildRepairCard(LEARNED_SCHEDULE);

function getChangedRecords(changes) {
	const findRecord = (collection) => changes.find((change) => change.collection === collection).record;
	return { mistake: findRecord('mistakes'), card: findRecord('repairCards') };
}

function saveMistake(mistake, cards) {
	return getChangedRecords(
		planMistakeSaves({ mistakesToSave: [mistake], mistakes: [], cards, now: NOW, createId: () => 'new-card' })
	);
}

function resaveMistake(mistake) {
	return getChangedRecords(
		planMistakeResave({ mistake, mistakes: [], cards: [], now: NOW, createId: () => 'new-card' })
	);
}

function repeatLearnedMistake() {
	return saveMistake(buildMistake({ id: 'mistake-2' }), [LEARNED_CARD]);
}

describe('removing a mistake that restarted a card', () => {
	it.each([
		['deleted', planMistakeDeletion],
		['unsaved', planMistakeUnsave],
	])('restores the schedule when the mistake is %s', (_, planRemoval) => {
		const { mistake, card } = repeatLearnedMistake();

		const changes = planRemoval({ mistake, cards: [card] });

		expect(getChangedRecords(changes).card).toEqual(LEARNED_CARD);
	});

	it('keeps a review that came after the mistake', () => {
		const { mistake, card } = repeatLearnedMistake();
		const reviewedCard = { ...card, intervalDays: 1, lastReviewedOn: '2027-01-09' };

		const changes = planMistakeDeletion({ mistake, cards: [reviewedCard] });

		expect(getChangedRecords(changes).card.intervalDays).toBe(1);
	});

	it('keeps the restart of a newer mistake', () => {
		const { mistake, card } = repeatLearnedMistake();
		const newerCard = saveMistake(buildMistake({ id: 'mistake-3' }), [card]).card;

		const changes = planMistakeDeletion({ mistake, cards: [newerCard] });

		expect(getChangedRecords(changes).card.intervalDays).toBe(0);
	});
});

describe('saving a mistake again', () => {
	it('restores the schedule that its card had when it was unsaved', () => {
		const { mistake } = getChangedRecords(
			planMistakeUnsave({ mistake: buildMistake(), cards: [LEARNED_CARD] })
		);

		expect(resaveMistake(mistake).card).toMatchObject(LEARNED_SCHEDULE);
	});

	it('starts a new schedule after the user deleted its card', () => {
		const { mistake, card } = repeatLearnedMistake();
		const unsavedMistake = getChangedRecords(planCardDeletion({ card, mistakes: [mistake] })).mistake;

		expect(saveMistake(unsavedMistake, []).card.intervalDays).toBe(0);
	});
});
