import { findFillers } from '../text/fillers.js';
import { findPhraseRange } from '../text/phraseSearch.js';
import { diffCorrection } from '../text/wordDiff.js';

// A correction that only adds words leaves no wrong word to mark, so its whole phrase is an 'omission'.
function findMistakeRanges(text, { said, native }) {
	const phraseRange = findPhraseRange(text, said);
	if (phraseRange === null) {
		return [];
	}
	const { saidParts } = diffCorrection(text.slice(phraseRange.startIndex, phraseRange.endIndex), native);
	const ranges = [];
	let { startIndex } = phraseRange;
	for (const part of saidParts) {
		const endIndex = startIndex + part.text.length;
		if (part.isChanged) {
			ranges.push({ type: 'mistake', startIndex, endIndex });
		}
		startIndex = endIndex;
	}
	return ranges.length > 0 ? ranges : [{ type: 'omission', ...phraseRange }];
}

function findWordEndIndex(text, textOffset) {
	return text.slice(0, textOffset).trimEnd().length;
}

/**
 * Splits the user's `text` into parts, in the order spoken. A part is `{ type: 'pause', durationMs }`, directly after
 * a word, or `{ type: 'plain' | 'filler' | 'mistake' | 'omission', text }`. A mistake is `{ said, native }`.
 */
export function annotateText(text, mistakes, turnPauses = []) {
	const ranges = [
		...findFillers(text).map((range) => ({ type: 'filler', ...range })),
		...mistakes.flatMap((mistake) => findMistakeRanges(text, mistake)),
	];
	const pauses = turnPauses.map((pause) => ({ ...pause, index: findWordEndIndex(text, pause.textOffset) }));
	const boundarySet = new Set([
		0,
		...ranges.flatMap((range) => [range.startIndex, range.endIndex]),
		...pauses.map((pause) => pause.index),
		text.length,
	]);
	const boundaries = [...boundarySet].sort((first, second) => first - second);

	return boundaries.slice(1).flatMap((endIndex, partIndex) => {
		const startIndex = boundaries[partIndex];
		const enclosingRange = ranges.find(
			(range) => range.startIndex <= startIndex && endIndex <= range.endIndex
		);
		const followingPauses = pauses.filter((pause) => pause.index === endIndex);
		return [
			{ type: enclosingRange?.type ?? 'plain', text: text.slice(startIndex, endIndex) },
			...followingPauses.map(({ durationMs }) => ({ type: 'pause', durationMs })),
		];
	});
}

/** Returns the parts of `turn`, as annotateText does. `mistakes` may belong to any turn. */
export function annotateTurn(turn, mistakes) {
	const turnMistakes = mistakes.filter(({ turnId }) => turnId === turn.id);
	return annotateText(turn.text, turnMistakes, turn.pauses);
}

/** Returns the text of the counterpart's line that `turn`, an element of `turns`, answered, or null. */
export function findAnsweredLine(turns, turn) {
	return turns.slice(0, turns.indexOf(turn)).findLast(({ speaker }) => speaker === 'ai')?.text ?? null;
}
