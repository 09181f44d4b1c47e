import { REPAIR_CARDS, REPAIR_SESSIONS } from '../domain/records/collections.js';
import {
	getRepairCard,
	getSavedPhrase,
	listMistakes,
	listRepairCards,
	loadMistakes,
} from '../domain/records/selectors.js';
import {
	planCardDeletion,
	planMistakeDeletion,
	planMistakeSaves,
	planMistakeUnsave,
} from '../domain/repairs/repairCards.js';
import { applyReview } from '../domain/repairs/repairSession.js';

const PHRASE_DEFAULTS = {
	callId: null,
	said: null,
	acceptedAlternatives: [],
	explanationIt: null,
	category: null,
	patternId: null,
	contextLine: null,
	previousSchedule: null,
};

export function setMistakeSaved({ recordStore, clock, random, mistake, isSaved }) {
	const mistakes = listMistakes(recordStore);
	const cards = listRepairCards(recordStore);
	const now = new Date(clock.now());
	return recordStore.applyChanges(
		isSaved
			? planMistakeSaves({ mistakesToSave: [mistake], mistakes, cards, now, createId: random.createId })
			: planMistakeUnsave({ mistake, cards })
	);
}

/** `phrase` is `{ native, intentIt }` with any field of PHRASE_DEFAULTS. A phrase that is not saved has no record. */
export async function setPhraseSaved({ recordStore, clock, random, phrase, isSaved }) {
	await loadMistakes(recordStore);
	const storedPhrase = getSavedPhrase(recordStore, phrase.native);
	if (isSaved) {
		const createdAt = new Date(clock.now()).toISOString();
		const mistake = storedPhrase ?? {
			...PHRASE_DEFAULTS,
			...phrase,
			id: random.createId(),
			turnId: null,
			createdAt,
		};
		await setMistakeSaved({ recordStore, clock, random, mistake, isSaved });
	} else if (storedPhrase) {
		await recordStore.applyChanges(
			planMistakeDeletion({ mistake: storedPhrase, cards: listRepairCards(recordStore) })
		);
	}
}

export function deleteCard({ recordStore, card }) {
	return recordStore.applyChanges(planCardDeletion({ card, mistakes: listMistakes(recordStore) }));
}

export function setCardSuspended({ recordStore, card, isSuspended }) {
	return recordStore.saveRecord(REPAIR_CARDS, { ...card, suspended: isSuspended });
}

export function saveReview({ recordStore, clock, cardBeforeReview, grade }) {
	const storedCard = getRepairCard(recordStore, cardBeforeReview.id);
	const now = new Date(clock.now());
	return recordStore.saveRecord(REPAIR_CARDS, applyReview({ cardBeforeReview, storedCard, grade, now }));
}

export function saveRepairSession({ recordStore, repairSession }) {
	return recordStore.saveRecord(REPAIR_SESSIONS, repairSession);
}
