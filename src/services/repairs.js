import { CALL_DETAILS, REPAIR_CARDS, REPAIR_SESSIONS } from '../domain/records/collections.js';
import {
	getCallDetail,
	getRepairCard,
	getSavedPhrase,
	listMistakes,
	listRepairCards,
	loadMistakes,
} from '../domain/records/selectors.js';
import {
	buildPhrase,
	planCardDeletion,
	planMistakeDeletion,
	planMistakeResave,
	planMistakeUnsave,
	planPhraseSave,
} from '../domain/repairs/repairCards.js';
import { applyReview } from '../domain/repairs/repairSession.js';

export function setMistakeSaved({ recordStore, clock, random, mistake, isSaved }) {
	const mistakes = listMistakes(recordStore);
	const cards = listRepairCards(recordStore);
	const now = new Date(clock.now());
	return recordStore.applyChanges(
		isSaved
			? planMistakeResave({ mistake, mistakes, cards, now, createId: random.createId })
			: planMistakeUnsave({ mistake, cards })
	);
}

/** `phrase` is `{ native, intentIt }` with any other field of `buildPhrase`. One that is not saved has no record. */
export async function setPhraseSaved({ recordStore, clock, random, phrase, isSaved }) {
	await loadMistakes(recordStore);
	const mistakes = listMistakes(recordStore);
	const cards = listRepairCards(recordStore);
	const storedPhrase = getSavedPhrase(recordStore, phrase.native);
	if (isSaved) {
		const { createId } = random;
		const now = new Date(clock.now());
		const record = storedPhrase ?? { ...buildPhrase(phrase), id: createId(), createdAt: now.toISOString() };
		await recordStore.applyChanges(planPhraseSave({ phrase: record, mistakes, cards, now, createId }));
	} else if (storedPhrase) {
		await recordStore.applyChanges(planMistakeDeletion({ mistake: storedPhrase, cards }));
	}
}

export function deleteCard({ recordStore, card }) {
	return recordStore.applyChanges(planCardDeletion({ card, mistakes: listMistakes(recordStore) }));
}

export function setCardSuspended({ recordStore, card, isSuspended }) {
	return recordStore.saveRecord(REPAIR_CARDS, { ...card, suspended: isSuspended });
}

export async function saveReview({ recordStore, clock, cardBeforeReview, grade }) {
	const storedCard = getRepairCard(recordStore, cardBeforeReview.id);
	const now = new Date(clock.now());
	// A download of the backup can delete the card while it is being reviewed.
	if (storedCard) {
		await recordStore.saveRecord(REPAIR_CARDS, applyReview({ cardBeforeReview, storedCard, grade, now }));
	}
}

export function saveRepairSession({ recordStore, repairSession }) {
	return recordStore.saveRecord(REPAIR_SESSIONS, repairSession);
}

function updateTurn(recordStore, { callId, id }, getChangedFields) {
	const callDetail = getCallDetail(recordStore, callId);
	const turns = callDetail.turns.map((turn) =>
		turn.id === id ? { ...turn, ...getChangedFields(turn) } : turn
	);
	return recordStore.saveRecord(CALL_DETAILS, { ...callDetail, turns });
}

/** Stores `retry` as the latest new answer of `turn`. The detail record of its call must be loaded. */
export function saveTurnRetry({ recordStore, turn, retry }) {
	return updateTurn(recordStore, turn, () => ({ retry }));
}

/** Adds `evaluation` to the retry `retryId` of `turn`, unless a later one has replaced it. */
export function saveRetryEvaluation({ recordStore, turn, retryId, evaluation }) {
	return updateTurn(recordStore, turn, ({ retry }) => ({
		retry: retry?.id === retryId ? { ...retry, evaluation } : retry,
	}));
}
