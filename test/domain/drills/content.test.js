import { CALL_TYPE_IDS } from '../../../constants/callTypes.js';
import { CHUNK_ITEMS } from '../../../constants/drills/chunkItems.js';
import { EAR_ITEMS } from '../../../constants/drills/earItems.js';
import { QUICK_REPLY_ITEMS } from '../../../constants/drills/quickReplyItems.js';
import { ENGLISH_LEVELS } from '../../../constants/englishLevels.js';
import { gradeChunkAttempt, joinTiles } from '../../../src/domain/drills/chunks.js';
import { buildEarQuestion } from '../../../src/domain/drills/earQuestions.js';
import { getPoolItems } from '../../../src/domain/drills/itemPool.js';
import { isTypedAnswerCorrect } from '../../../src/domain/drills/typedAnswer.js';
import { normalizeText } from '../../../src/domain/text/normalizer.js';
import { findPhraseRange } from '../../../src/domain/text/phraseSearch.js';
import { createSeededRandom } from '../../fakes/seededRandom.js';

function findDuplicates(values) {
	return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns one phrase per calque, in which the calque replaces its tile. */
function listCalquePhrases(chunk) {
	return Object.entries(chunk.calques).flatMap(([replacedTile, calques]) =>
		calques.map((calque) => joinTiles(chunk.tiles.map((tile) => (tile === replacedTile ? calque : tile))))
	);
}

function selectTilesOfPhrase(phrase, tiles) {
	return tiles
		.filter((tile) => findPhraseRange(phrase, tile))
		.sort(
			(first, second) =>
				findPhraseRange(phrase, first).startIndex - findPhraseRange(phrase, second).startIndex
		);
}

describe.each([
	{ mode: 'quickReply', items: QUICK_REPLY_ITEMS, getTexts: (item) => [item.prompt] },
	{
		mode: 'chunk',
		items: CHUNK_ITEMS,
		getTexts: (item) => [item.meaningIt, joinTiles(item.tiles)],
	},
	{ mode: 'ear', items: EAR_ITEMS, getTexts: (item) => item.templates },
])('$mode items', ({ mode, items, getTexts }) => {
	it.each(CALL_TYPE_IDS)('number at least 50 for level A2 and call type %s', (callType) => {
		expect(getPoolItems(mode, { level: 'A2', focusTypes: [callType] }).length).toBeGreaterThanOrEqual(50);
	});

	it('have unique ids', () => {
		expect(findDuplicates(items.map((item) => item.id))).toEqual([]);
	});

	it('have unique texts', () => {
		expect(findDuplicates(items.flatMap(getTexts))).toEqual([]);
	});

	it('use exactly the defined levels', () => {
		expect(new Set(items.map((item) => item.minLevel))).toEqual(new Set(Object.keys(ENGLISH_LEVELS)));
	});

	it('use exactly the defined call types', () => {
		expect(new Set(items.flatMap((item) => item.callTypes))).toEqual(new Set(CALL_TYPE_IDS));
	});

	it('contain no straight apostrophe', () => {
		expect(items.filter((item) => JSON.stringify(item).includes("'"))).toEqual([]);
	});
});

describe('quick reply content', () => {
	it('has tips of at most 90 characters', () => {
		expect(QUICK_REPLY_ITEMS.filter((item) => item.tipIt.length > 90)).toEqual([]);
	});
});

describe('chunk content', () => {
	it('has at least three tiles and two calques per chunk', () => {
		expect(
			CHUNK_ITEMS.filter((chunk) => chunk.tiles.length < 3 || listCalquePhrases(chunk).length < 2)
		).toEqual([]);
	});

	it('has distinct tiles and calques within a chunk', () => {
		const duplicates = CHUNK_ITEMS.flatMap(({ tiles, calques }) =>
			findDuplicates([...tiles, ...Object.values(calques).flat()].map((tile) => normalizeText(tile)))
		);

		expect(duplicates).toEqual([]);
	});

	it('has no calque phrase that is accepted', () => {
		const acceptedPhrases = CHUNK_ITEMS.flatMap((chunk) =>
			listCalquePhrases(chunk).filter((phrase) => gradeChunkAttempt(chunk, phrase).isMatch)
		);

		expect(acceptedPhrases).toEqual([]);
	});

	it('has alternatives that the tiles can build', () => {
		const invalidAlternatives = CHUNK_ITEMS.flatMap(({ tiles, alternatives }) =>
			alternatives.filter(
				(alternative) =>
					normalizeText(joinTiles(selectTilesOfPhrase(alternative, tiles))) !== normalizeText(alternative)
			)
		);

		expect(invalidAlternatives).toEqual([]);
	});

	it('has notes of at most 90 characters', () => {
		expect(CHUNK_ITEMS.filter((chunk) => chunk.noteIt.length > 90)).toEqual([]);
	});
});

describe('ear content', () => {
	const random = createSeededRandom(1);
	const questions = EAR_ITEMS.flatMap((item) =>
		Array.from({ length: 20 }, () => buildEarQuestion(item, random))
	);

	it('has one placeholder per template', () => {
		const templates = EAR_ITEMS.flatMap((item) => item.templates);

		expect(templates.filter((template) => template.split('___').length !== 2)).toEqual([]);
	});

	it('has three distinct options per question', () => {
		expect(questions.filter((question) => new Set(question.options).size !== 3)).toEqual([]);
	});

	it('has no digit or symbol in spokenText', () => {
		expect(questions.filter((question) => /[^a-z ’,.?-]/i.test(question.spokenText))).toEqual([]);
	});

	it('accepts spokenText as a typed answer', () => {
		expect(questions.filter((question) => !isTypedAnswerCorrect(question, question.spokenText))).toEqual([]);
	});

	it('rejects the other side of the pair as a typed answer', () => {
		expect(
			questions.filter((question) => isTypedAnswerCorrect(question, question.pair[1].spokenText))
		).toEqual([]);
	});

	it('has tips of at most 90 characters', () => {
		expect(questions.filter((question) => question.tipIt.length > 90)).toEqual([]);
	});
});
