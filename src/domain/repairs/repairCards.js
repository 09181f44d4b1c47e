import { buildDeletion, buildSave } from '../records/changes.js';
import { MISTAKES, REPAIR_CARDS } from '../records/collections.js';
import { normalizeText } from '../text/normalizer.js';
import { createSchedule, getSchedule, restartSchedule, restoreSchedule } from './spacedRepetition.js';

// Each plan is a change list, ordered so that an interrupted write never leaves a card without its mistake.
// A mistake's `previousSchedule` is its card's schedule before the mistake was last saved or unsaved, so that
// the opposite action can restore it.

function assignMistakeIds(card, mistakeIds) {
	return { ...card, mistakeIds, mistakeId: mistakeIds.at(-1) };
}

// The mistake is not always the newest one, because it can be saved again from an old debrief.
function attachMistake(card, mistake, mistakes) {
	const newerIds = card.mistakeIds.filter((id) =>
		mistakes.some((other) => other.id === id && other.createdAt > mistake.createdAt)
	);
	const olderIds = card.mistakeIds.filter((id) => !newerIds.includes(id));
	return assignMistakeIds(card, [...olderIds, mistake.id, ...newerIds]);
}

// The restart by a newer mistake of the same card stands.
function undoScheduleChange(card, mistake) {
	return card.mistakeId === mistake.id ? restoreSchedule(card, mistake.previousSchedule) : card;
}

function findCard(cards, mistake) {
	return cards.find(({ mistakeIds }) => mistakeIds.includes(mistake.id));
}

function planMistakeDetachment(mistake, cards) {
	const card = findCard(cards, mistake);
	if (!card) {
		return [];
	}
	const remainingIds = card.mistakeIds.filter((id) => id !== mistake.id);
	if (remainingIds.length === 0) {
		return [buildDeletion(REPAIR_CARDS, card.id)];
	}
	return [buildSave(REPAIR_CARDS, assignMistakeIds(undoScheduleChange(card, mistake), remainingIds))];
}

/**
 * Stores each of `mistakesToSave` as saved, and attaches it to the card with the same normalized native
 * phrase or to a new card. A mistake that is already attached leaves its card unchanged.
 * `mistakes` and `cards` are all the stored records.
 */
export function planMistakeSaves({ mistakesToSave, mistakes, cards, now, createId }) {
	const allMistakes = mistakes.concat(mistakesToSave);
	const savedMistakes = [];
	const changedCardsByPhrase = new Map();
	for (const mistake of mistakesToSave) {
		const normalizedNative = normalizeText(mistake.native);
		const existingCard =
			changedCardsByPhrase.get(normalizedNative) ??
			cards.find(
				(card) => card.normalizedNative === normalizedNative || card.mistakeIds.includes(mistake.id)
			);
		if (existingCard?.mistakeIds.includes(mistake.id)) {
			savedMistakes.push({ ...allMistakes.find(({ id }) => id === mistake.id), saved: true });
			continue;
		}
		const card = existingCard
			? restartSchedule(existingCard, now)
			: { id: createId(), normalizedNative, mistakeIds: [], ...createSchedule(now) };
		changedCardsByPhrase.set(
			normalizedNative,
			undoScheduleChange(attachMistake(card, mistake, allMistakes), mistake)
		);
		savedMistakes.push({ ...mistake, saved: true, previousSchedule: getSchedule(existingCard) });
	}
	return [
		...savedMistakes.map((mistake) => buildSave(MISTAKES, mistake)),
		...Array.from(changedCardsByPhrase.values(), (card) => buildSave(REPAIR_CARDS, card)),
	];
}

/** Stores `mistake` as not saved. Its card is deleted unless another mistake shares it. */
export function planMistakeUnsave({ mistake, cards }) {
	const previousSchedule = getSchedule(findCard(cards, mistake)) ?? mistake.previousSchedule;
	return [
		...planMistakeDetachment(mistake, cards),
		buildSave(MISTAKES, { ...mistake, saved: false, previousSchedule }),
	];
}

/** Deletes `mistake`. Its card is deleted unless another mistake shares it. */
export function planMistakeDeletion({ mistake, cards }) {
	return [...planMistakeDetachment(mistake, cards), buildDeletion(MISTAKES, mistake.id)];
}

/** Deletes `card` and stores its mistakes as not saved. */
export function planCardDeletion({ card, mistakes }) {
	const cardMistakes = mistakes.filter((mistake) => card.mistakeIds.includes(mistake.id));
	return [
		...cardMistakes.map((mistake) =>
			buildSave(MISTAKES, { ...mistake, saved: false, previousSchedule: null })
		),
		buildDeletion(REPAIR_CARDS, card.id),
	];
}
