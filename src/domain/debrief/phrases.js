// The unscored phrases of a debrief, as `setPhraseSaved` takes them. None has `said`, which would make it a mistake.
import { containsPhrase } from '../text/phraseSearch.js';
import { getUserTurns } from './metrics.js';

/** Returns one phrase, with its `example`, for each distinct word that the user looked up. */
export function listLookupPhrases({ id: callId, lookups }) {
	const lookupsByEnglish = new Map(lookups.map((lookup) => [lookup.english, lookup]));

	return Array.from(lookupsByEnglish.values(), ({ english, italian, example, contextLine }) => ({
		native: english,
		intentIt: italian,
		example,
		contextLine,
		callId,
	}));
}

/** Returns one phrase for each upgrade. `replacedLine` is the correct but weak line that the user said. */
export function listUpgradePhrases({ id: callId, debrief }) {
	return debrief.upgrades.map(({ said, ...upgrade }) => ({ ...upgrade, replacedLine: said, callId }));
}

/** Returns the phrase of the line that a check, an objection or a freeze suggests. */
export function buildBetterLinePhrase({ betterLine, betterLineIt, contextLine }, callId) {
	return { native: betterLine, intentIt: betterLineIt, contextLine, callId };
}

/** Returns `[{ phrase, isUsed }]` for the texts in the scenario's `practicePhrases`. */
export function checkPracticePhrases({ scenario, turns }) {
	const userTurns = getUserTurns(turns);

	return scenario.practicePhrases.map((phrase) => ({
		phrase,
		isUsed: userTurns.some((turn) => containsPhrase(turn.text, phrase)),
	}));
}
