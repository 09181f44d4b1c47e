// Each plan returns a change list. `mistakes` and `cards` are all the stored records.
// A mistake's `previousSchedule` is its card's schedule before the mistake was last saved or unsaved, so that
// the opposite action can restore it.
import { buildDeletion, buildSave } from '../records/changes.js';
import { MISTAKES, REPAIR_CARDS } from '../records/collections.js';
import { normalizeText } from '../text/normalizer.js';
import { createSchedule, getSchedule, restartSchedule, restoreSchedule } from './spacedRepetition.js';

function findMistakeCard(cards, mistake) {
	return cards.find(({ mistakeIds }) => mistakeIds.includes(mistake.id));
}

/** Returns a pattern that matches the letters and digits of `text` in any case and with any punctuation. */
function buildSpellingPattern(text) {
	const characters = text.match(/\w/g) ?? [];
	return new RegExp(['^', ...characters, '$'].join('\\W*'), 'i');
}

// A stored `normalizedNative` can predate a normalization rule, and normalizing every phrase again is slow. So it
// only selects candidates, as does the spelling, and the current normalization decides and replaces it.
function findPhraseCard({ native, mistakes, cards }) {
	const normalizedNative = normalizeText(native);
	const spellingPattern = buildSpellingPattern(native);
	const sameSpellingIds = mistakes.filter((other) => spellingPattern.test(other.native)).map(({ id }) => id);
	const phraseCard = cards
		.filter((card) => card.normalizedNative === normalizedNative || sameSpellingIds.includes(card.mistakeId))
		.find((card) => {
			// `mistakes` lacks the mistake of a card that the same plan has just changed.
			const mistake = mistakes.find(({ id }) => id === card.mistakeId);
			return !mistake || normalizeText(mistake.native) === normalizedNative;
		});
	return phraseCard && { ...phraseCard, normalizedNative };
}

function createCard({ native, now, createId }) {
	return { id: createId(), normalizedNative: normalizeText(native), mistakeIds: [], ...createSchedule(now) };
}

function assignMistakeIds(card, mistakeIds) {
	return { ...card, mistakeIds, mistakeId: mistakeIds.at(-1) };
}

// `mistake` is not always the newest one, because it can come from an old debrief.
function attachMistake(card, mistake, mistakes) {
	const newerIds = card.mistakeIds.filter((id) =>
		mistakes.some((other) => other.id === id && other.turnId !== null && other.createdAt > mistake.createdAt)
	);
	const olderIds = card.mistakeIds.filter((id) => !newerIds.includes(id));
	return assignMistakeIds(card, [...olderIds, mistake.id, ...newerIds]);
}

/** Returns `mistake` as saved, and its card: a new one, or the card of the same phrase with its schedule restarted. */
function mergeMistake({ mistake, mistakes, cards, now, createId }) {
	const { native } = mistake;
	const storedCard = findPhraseCard({ native, mistakes, cards });
	const card = storedCard ? restartSchedule(storedCard, now) : createCard({ native, now, createId });
	return {
		savedMistake: { ...mistake, saved: true, previousSchedule: getSchedule(storedCard) },
		card: attachMistake(card, mistake, mistakes),
	};
}

// The schedule is kept when a newer mistake than `mistake` has restarted `card`.
function undoScheduleChange(card, mistake) {
	return card.mistakeId === mistake.id ? restoreSchedule(card, mistake.previousSchedule) : card;
}

function planMistakeDetachment(mistake, cards) {
	const card = findMistakeCard(cards, mistake);
	if (!card) {
		return [];
	}
	const remainingIds = card.mistakeIds.filter((id) => id !== mistake.id);
	if (remainingIds.length === 0) {
		return [buildDeletion(REPAIR_CARDS, card.id)];
	}
	return [buildSave(REPAIR_CARDS, assignMistakeIds(undoScheduleChange(card, mistake), remainingIds))];
}

/** Saves `mistakesToSave`, the mistakes of a debrief, except those that already have a card. */
export function planMistakeSaves({ mistakesToSave, mistakes, cards, now, createId }) {
	const savedMistakes = [];
	const changedCardsById = new Map();
	for (const mistake of mistakesToSave.filter((candidate) => !findMistakeCard(cards, candidate))) {
		const latestCards = [...changedCardsById.values(), ...cards];
		const { savedMistake, card } = mergeMistake({ mistake, mistakes, cards: latestCards, now, createId });
		savedMistakes.push(savedMistake);
		changedCardsById.set(card.id, card);
	}
	return [
		...savedMistakes.map((mistake) => buildSave(MISTAKES, mistake)),
		...Array.from(changedCardsById.values(), (card) => buildSave(REPAIR_CARDS, card)),
	];
}

/** Stores `mistake` as not saved. Its card is deleted unless another mistake shares it. */
export function planMistakeUnsave({ mistake, cards }) {
	const previousSchedule = getSchedule(findMistakeCard(cards, mistake)) ?? mistake.previousSchedule;
	return [
		...planMistakeDetachment(mistake, cards),
		buildSave(MISTAKES, { ...mistake, saved: false, previousSchedule }),
	];
}

/** Undoes planMistakeUnsave: the card of `mistake` gets back the schedule that it had then. */
export function planMistakeResave({ mistake, mistakes, cards, now, createId }) {
	if (findMistakeCard(cards, mistake)) {
		return [buildSave(MISTAKES, { ...mistake, saved: true })];
	}
	const { savedMistake, card } = mergeMistake({ mistake, mistakes, cards, now, createId });
	return [buildSave(MISTAKES, savedMistake), buildSave(REPAIR_CARDS, undoScheduleChange(card, mistake))];
}

/** Saves `phrase`, a mistake record of no turn. A stored card is resumed, and keeps its intervals and its `mistakeId`. */
export function planPhraseSave({ phrase, mistakes, cards, now, createId }) {
	const { native } = phrase;
	const card = findPhraseCard({ native, mistakes, cards }) ?? createCard({ native, now, createId });
	const mistakeIds = [...new Set([phrase.id, ...card.mistakeIds])];
	return [
		buildSave(MISTAKES, { ...phrase, saved: true, previousSchedule: null }),
		buildSave(REPAIR_CARDS, assignMistakeIds({ ...card, suspended: false }, mistakeIds)),
	];
}

/** Deletes `mistake`. Its card is deleted unless another mistake shares it. */
export function planMistakeDeletion({ mistake, cards }) {
	return [...planMistakeDetachment(mistake, cards), buildDeletion(MISTAKES, mistake.id)];
}

/** Deletes `card` with its saved phrases, and stores its mistakes of a call as not saved. */
export function planCardDeletion({ card, mistakes }) {
	const cardMistakes = mistakes.filter((mistake) => card.mistakeIds.includes(mistake.id));
	return [
		...cardMistakes.map((mistake) =>
			mistake.turnId === null
				? buildDeletion(MISTAKES, mistake.id)
				: buildSave(MISTAKES, { ...mistake, saved: false, previousSchedule: null })
		),
		buildDeletion(REPAIR_CARDS, card.id),
	];
}

/** Returns the text fields of a mistake record for a saved phrase. Only `native` and `intentIt` are required. */
export function buildPhrase({
	native,
	intentIt,
	said = null,
	acceptedAlternatives = [],
	explanationIt = null,
	category = null,
	patternId = null,
	contextLine = null,
	callId = null,
}) {
	return {
		native,
		intentIt,
		said,
		acceptedAlternatives,
		explanationIt,
		category,
		patternId,
		contextLine,
		callId,
		turnId: null,
	};
}
