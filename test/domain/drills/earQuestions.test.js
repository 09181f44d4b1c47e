import {
	buildEarQuestion,
	buildEarQuestions,
	isEarAnswerCorrect,
} from '../../../src/domain/drills/earQuestions.js';
import { createSeededRandom } from '../../fakes/seededRandom.js';

const ITEM = {
	id: 'item-1',
	templates: ['We need ___ licences.', 'They need ___ licences.'],
	pair: ['thirteen', 'thirty'],
	tipIt: 'Ascolta la «n» finale.',
};
const SAMPLE_COUNT = 1000;

function sampleQuestions() {
	const random = createSeededRandom(1);
	return Array.from({ length: SAMPLE_COUNT }, () => buildEarQuestion(ITEM, random));
}

function measureFrequency(predicate) {
	return sampleQuestions().filter(predicate).length / SAMPLE_COUNT;
}

describe('buildEarQuestion', () => {
	it('offers the sentence with each side of the pair, spoken side first', () => {
		const { sentence, options, pair } = buildEarQuestion(ITEM, createSeededRandom(1));

		expect(sentence).toContain(pair[0].text);
		expect(options).toEqual(expect.arrayContaining([sentence, sentence.replace(pair[0].text, pair[1].text)]));
	});

	it('speaks each side of the pair inside the same sentence', () => {
		const { sentence, pair } = buildEarQuestion(ITEM, createSeededRandom(1));

		expect(pair.map((side) => side.spokenText)).toEqual([
			sentence,
			sentence.replace(pair[0].text, pair[1].text),
		]);
	});

	it('speaks every combination of template and side', () => {
		const spokenTexts = sampleQuestions().map((question) => question.spokenText);

		expect(new Set(spokenTexts)).toEqual(
			new Set([
				'We need thirteen licences.',
				'We need thirty licences.',
				'They need thirteen licences.',
				'They need thirty licences.',
			])
		);
	});

	it('speaks the side that two options share in half of the questions', () => {
		const frequency = measureFrequency(
			({ options, pair }) => options.filter((option) => option.includes(pair[0].text)).length === 2
		);

		expect(frequency).toBeCloseTo(1 / 2, 1);
	});

	it.each([0, 1, 2])('puts the answer at index %i in a third of the questions', (index) => {
		expect(measureFrequency(({ options, sentence }) => options[index] === sentence)).toBeCloseTo(1 / 3, 1);
	});

	it('shows a generated price in digits and speaks it in words', () => {
		const item = {
			id: 'item-1',
			templates: ['It costs ___.', 'We paid ___.'],
			pairGenerator: 'fiveDigitPrice',
		};

		const question = buildEarQuestion(item, createSeededRandom(1));

		expect(question.sentence).toMatch(/ [€£$]\d\d,000\.$/);
		expect(question.spokenText).toMatch(/ [a-z]+ thousand (euros|pounds|dollars)\.$/);
	});
});

describe('buildEarQuestions', () => {
	const voice = { id: 'gb-1', language: 'en-GB' };
	const questions = buildEarQuestions({
		items: Array(10).fill(ITEM),
		voices: [voice],
		random: createSeededRandom(1),
	});

	it('marks the items at indexes 3, 6 and 9 as typed', () => {
		expect([...questions.keys()].filter((index) => questions[index].isTyped)).toEqual([3, 6, 9]);
	});

	it('assigns a voice and a speed to every question', () => {
		expect(questions).toEqual(Array(10).fill(expect.objectContaining({ voice, speed: expect.any(Number) })));
	});
});

describe('isEarAnswerCorrect', () => {
	const question = { sentence: 'She can call.', pair: [{ text: 'can' }, { text: 'can’t' }] };

	it('accepts a one-letter difference in a typed answer', () => {
		expect(isEarAnswerCorrect({ ...question, isTyped: true }, 'She can cal.')).toBe(true);
	});

	it('rejects a one-letter difference in a picked option', () => {
		expect(isEarAnswerCorrect({ ...question, isTyped: false }, 'She can cal.')).toBe(false);
	});
});
