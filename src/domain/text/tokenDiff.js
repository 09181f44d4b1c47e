import { diffArrays } from 'diff/lib/diff/array.js';
import { CURRENCY, DIGIT, hasMixedReadings, parseSmallNumber, spellCardinal } from './numberWords.js';
import { joinTokens } from './tokenizer.js';

// The diff is quadratic in the number of edits. Above this limit the texts are reported as one difference.
const MAX_EDIT_COUNT = 200;

const DECIMALS_PATTERN = new RegExp(`\\bpoint (zero|${DIGIT})(?: (${DIGIT}))?(?: ${CURRENCY})?`, 'g');

/** "point five euro" -> "fifty", as the minutes of a time are read. */
function spellDecimalsAsMinutes(_, tenths, hundredths = 'zero') {
	return tenths === 'zero'
		? `zero ${hundredths}`
		: spellCardinal(parseSmallNumber(tenths) * 10 + parseSmallNumber(hundredths));
}

function contractTokens(tokens) {
	return joinTokens(tokens)
		.replace(/\b(?:is|has|us)\b/g, 's')
		.replace(/\b(?:would|had)\b/g, 'd')
		.replace(/\b(?:million|meter)\b/g, 'm')
		.replace(DECIMALS_PATTERN, spellDecimalsAsMinutes)
		.replaceAll(' ', '');
}

// Equivalences that need both texts: "followup" is "follow up", and "it's" is either "it is" or "it has".
function isSignificant({ extraTokens, missingTokens }) {
	const tokens = [...extraTokens, ...missingTokens];
	if (hasMixedReadings(tokens)) {
		return true;
	}
	if (tokens.some((token) => token.isAmbiguous)) {
		return contractTokens(extraTokens) !== contractTokens(missingTokens);
	}
	return joinTokens(extraTokens, '') !== joinTokens(missingTokens, '');
}

/**
 * Returns `[{ extraTokens, missingTokens, expectedIndex }]`, one for each run of words in which the two lists
 * of canonical tokens differ. `extraTokens` are elements of `actualTokens`. `missingTokens` are the elements
 * of `expectedTokens` that start at `expectedIndex`.
 */
export function findDifferences(actualTokens, expectedTokens) {
	// Beside a decimal, a time such as "4.55" stays in one run, so that isSignificant can compare it whole.
	const hasDecimal = [...actualTokens, ...expectedTokens].some((token) => token.word === 'point');
	const hasSameReading = (actual, expected) =>
		hasDecimal ? actual.reading === expected.reading : !hasMixedReadings([actual, expected]);
	const changes = diffArrays(actualTokens, expectedTokens, {
		comparator: (actual, expected) => actual.word === expected.word && hasSameReading(actual, expected),
		maxEditLength: MAX_EDIT_COUNT,
	});
	if (!changes) {
		return [{ extraTokens: actualTokens, missingTokens: expectedTokens, expectedIndex: 0 }];
	}

	let expectedIndex = 0;
	let difference = { extraTokens: [], missingTokens: [], expectedIndex };
	const differences = [difference];
	for (const change of changes) {
		if (change.removed) {
			difference.extraTokens = change.value;
		} else if (change.added) {
			difference.missingTokens = change.value;
			expectedIndex += change.count;
		} else {
			expectedIndex += change.count;
			difference = { extraTokens: [], missingTokens: [], expectedIndex };
			differences.push(difference);
		}
	}
	return differences.filter(isSignificant);
}
