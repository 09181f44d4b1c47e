import { CALL_TYPE_IDS } from '../../constants/callTypes.js';
import { FILLER_LINES, SILENCE_PROMPTS } from '../../constants/counterpartLines.js';
import { CHUNK_ITEMS } from '../../constants/drills/chunkItems.js';
import { QUICK_REPLY_ITEMS } from '../../constants/drills/quickReplyItems.js';
import { MISTAKE_CATEGORIES } from '../../constants/mistakeCategories.js';
import { MISTAKE_PATTERNS } from '../../constants/mistakePatterns.js';
import { PATTERN_EXAMPLES } from '../../functions/src/prompts/mistakePatterns.js';
import { findMistakes } from '../fakes/languageModelScripts/findMistakes.js';
import { LEARNER_LINES } from '../fakes/learnerLines.js';
import { buildScenario } from '../support/recordBuilders.js';
import {
	buildDebriefRequest,
	buildScenarioRequest,
	buildTurnRequest,
	buildTurns,
} from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

const EXPORT_PROFILE = { industry: 'Meccanica', role: 'Export manager', level: 'B1' };
const REHEARSAL = {
	situation: 'Vendo una linea di confezionamento da 420.000 €.',
	goal: 'Chiudi con al massimo il 5% di sconto e il 30% di acconto.',
	fearedObjection: 'Che un concorrente consegna in metà tempo e costa il 12% in meno.',
};
const PROMPT_PATTERNS = Object.entries(PATTERN_EXAMPLES).flatMap(([category, patterns]) =>
	Object.entries(patterns).map(([patternId, examples]) => ({ category, patternId, examples }))
);

let backend;

beforeEach(async () => {
	backend = await createSubscribedBackend();
});

function generateScenario(overrides) {
	return backend.callFunction('generateScenario', buildScenarioRequest(overrides));
}

/** Returns the counterpart's `replies`, one more than `learnerLines`, and the `debrief`. */
async function simulateCall(learnerLines, scenarioOverrides) {
	const scenario = await generateScenario({ difficulty: 4, ...scenarioOverrides });
	const requestReply = (lines) =>
		backend.callFunction('nextTurn', buildTurnRequest({ scenario, history: buildTurns(...lines) }));
	const replies = [await requestReply([])];
	const lines = [replies[0].text];
	for (const learnerLine of learnerLines) {
		replies.push(await requestReply([...lines, learnerLine]));
		lines.push(learnerLine, replies.at(-1).text);
	}
	const debrief = await backend.callFunction(
		'buildDebrief',
		buildDebriefRequest({ scenario, turns: buildTurns(...lines) })
	);
	return { replies, debrief };
}

describe('the mistake patterns', () => {
	it('have the same ids and categories in the prompts and in the app', () => {
		expect(PROMPT_PATTERNS).toMatchObject(
			Object.entries(MISTAKE_PATTERNS).map(([patternId, { category }]) => ({ patternId, category }))
		);
	});
});

describe('the mistakes that the fake model finds', () => {
	it.each(PROMPT_PATTERNS)('include every example of $patternId in the prompt', ({ patternId, examples }) => {
		expect(findMistakes(examples)).toMatchObject(examples.map(() => ({ patternId })));
	});

	it.each([
		['Eventually I can send you a sample.', 'falseFriend'],
		['They pretend ten percent.', 'falseFriend'],
		['You have to pay now.', 'bluntRequest'],
		['We are waiting the documents.', 'verbPreposition'],
		['We know them since a long time.', 'forSince'],
		['He is completely agree with me.', 'beOrHave'],
		['She is responsible of purchasing.', 'adjectivePreposition'],
		['You’ll have it within next Monday.', 'timePreposition'],
		['I have received your email yesterday.', 'pastSimple'],
		['Tomorrow I send you the offer.', 'futureWill'],
		['We can start if you will sign today.', 'conditional'],
		['We use three softwares.', 'uncountableNoun'],
		['I look forward to receive your order.', 'verbPattern'],
		['I am sales manager.', 'article'],
		['My boss want a discount.', 'thirdPerson'],
		['We have two solution.', 'plural'],
		['It is more easy.', 'comparative'],
		['I want to make some questions.', 'makeOrDo'],
		['I told to him.', 'sayOrTell'],
		['I think is too expensive.', 'missingSubject'],
		['We deliver always on time.', 'wordOrder'],
		['How many pieces you need?', 'directQuestion'],
		['I didn’t see nobody.', 'doubleNegative'],
		['Aspetta un attimo.', 'italianWord'],
	])('include "%s", which the prompt does not list, as %s', (line, patternId) => {
		expect(findMistakes([line])).toMatchObject([{ patternId }]);
	});

	it('cover every category for the scripted learner', () => {
		expect(new Set(findMistakes(LEARNER_LINES).map(({ category }) => category))).toEqual(
			new Set(Object.keys(MISTAKE_CATEGORIES))
		);
	});

	it.each([
		['I must control the stock.', 'must control', 'must check'],
		[
			'We produce valves since thirty years.',
			'We produce valves since thirty years',
			'We have been producing valves for thirty years',
		],
		['We need an acconto.', 'an acconto', 'a down payment'],
		['Ci devo pensare.', 'Ci devo pensare.', 'I need to think about it.'],
	])('correct "%s"', (line, said, native) => {
		expect(findMistakes([line])).toMatchObject([{ said, native }]);
	});

	it.each([
		'Thursday is very convenient for me.',
		'Actually, we have a better offer.',
		'We need to control costs, and we will eventually.',
		'We have been here since 2019.',
		'You must be very busy.',
		'Actually we have already signed.',
		'Actually I am not sure.',
		'I want a solution that works for you.',
		'Do you have to pay in advance?',
		'Why does my boss want a discount?',
		'We have two delivery options.',
		'What I think is important is trust.',
		'I will wait the full week.',
		'It depends of, sorry, it depends on the volume.',
		'Our CEO is Al Di Meola.',
		'We will do everything we can to help.',
		'Does it depend on the volume?',
		'What you need is a pilot.',
		'I don’t know if you will sign.',
		'Is better quality worth more to you?',
		'Allora, this is Marco Di Stefano from La Spezia.',
	])('do not include "%s"', (line) => {
		expect(findMistakes([line])).toEqual([]);
	});

	it('include none in the English of the drills', () => {
		const lines = [
			...QUICK_REPLY_ITEMS.flatMap(({ prompt, modelAnswer }) => [prompt, modelAnswer]),
			...CHUNK_ITEMS.map(({ tiles }) => tiles.join(' ')),
		];

		expect(findMistakes(lines)).toEqual([]);
	});
});

describe('the fake counterpart', () => {
	it.each(CALL_TYPE_IDS)('holds a %s call without repeating a line', async (callType) => {
		const { replies } = await simulateCall(LEARNER_LINES, { callType });

		expect(new Set(replies.map(({ text }) => text)).size).toBe(replies.length);
	});

	it.each([
		['Sorry, can you repeat that?', /^Of course\. We’re at two hundred seats/],
		['Sorry, what?', /^Of course\. We’re at two hundred seats/],
		['Can you speak more slowly, please?', /^Of course\. We’re at two hundred seats/],
		['Thank you, talk soon.', /Goodbye\.$/],
		['Ciao, arrivederci.', /Goodbye\.$/],
		['Non lo so, mi dispiace.', /don’t speak Italian/],
		['Thank you, goodbye.', /Goodbye\.$/],
		['Eventually we can add training.', /^Eventually\? So not now\?$/],
		['I can offer thirteen percent.', /^So that’s 13%\./],
		['I can offer four and a half percent.', /^So that’s 4\.5%\./],
		['I can offer four point five percent.', /^So that’s 4\.5%\./],
		['The price is forty-eight thousand five hundred euros.', /^So that’s 48,500 euros\./],
		['I can accept €48.000, and we can sign at 10.30.', /^So that’s 48,000 euros\./],
		['I can accept 1.5 million euros.', /^So that’s 1,500,000 euros\./],
		['I can’t give twenty percent, but I can do 5%.', /^So that’s 5%\./],
	])('answers "%s"', async (line, expectedPattern) => {
		const { replies } = await simulateCall(['Hello.', line]);

		expect(replies.at(-1).text).toMatch(expectedPattern);
	});

	it('refuses a learner who answers no objection', async () => {
		const { replies } = await simulateCall(['Hello.', 'Yes.', 'Okay.', 'Right.'], { difficulty: 1 });

		expect(replies.at(-1)).toEqual({ text: expect.stringContaining('the answer is no'), mood: 'sceptical' });
	});

	it('agrees when the objection is answered after a refusal', async () => {
		const lines = ['Hello.', 'Yes.', 'Okay.', 'Right.', 'What does their quote include?'];

		const { debrief } = await simulateCall(lines, { difficulty: 1 });

		expect(debrief.outcome).toBe('achieved');
	});

	it('uses a deadline, a higher authority and a last extra only in a difficult call', async () => {
		const isTactic = ({ text }) => /by Friday|My director|free support/.test(text);

		const easyCall = await simulateCall(LEARNER_LINES, { difficulty: 2 });
		const difficultCall = await simulateCall(LEARNER_LINES, { difficulty: 8 });

		expect(easyCall.replies.filter(isTactic)).toEqual([]);
		expect(difficultCall.replies.filter(isTactic)).toHaveLength(3);
	});

	it.each(CALL_TYPE_IDS)('has a translation for every line of a %s call', async (callType) => {
		const { replies } = await simulateCall([...LEARNER_LINES, ...LEARNER_LINES], {
			callType,
			difficulty: 10,
			profile: EXPORT_PROFILE,
		});
		const lines = [...replies.map(({ text }) => text), ...SILENCE_PROMPTS, ...FILLER_LINES];

		const responses = await Promise.all(
			lines.map((text) => backend.callFunction('translateText', { text, targetLanguage: 'it' }))
		);

		expect(responses.filter(({ translation }) => translation.includes('frasario'))).toEqual([]);
	});
});

describe('the fake debrief', () => {
	it.each([
		['handled', LEARNER_LINES],
		['unresolved', ['Hello.', 'Yes.', 'Okay.']],
		['notRaised', ['Hello.']],
	])('judges an objection as %s from what was said', async (outcome, learnerLines) => {
		const { debrief } = await simulateCall(learnerLines);

		expect(debrief.objections[0].outcome).toBe(outcome);
	});

	it('reports the figures of a deal within the limits', async () => {
		const { debrief } = await simulateCall(LEARNER_LINES);

		expect(debrief).toMatchObject({
			outcome: 'achieved',
			termResults: [
				{ status: 'met', agreedValue: 8 },
				{ status: 'met', agreedValue: 24 },
				{ status: 'notDiscussed' },
			],
		});
	});

	it.each([
		'Okay, I can give you twenty percent.',
		'Twenty percent, then.',
		'Let’s say 20%.',
		'Twenty percent is not a problem.',
		'I can give you 20% because you are a good customer.',
	])('judges "%s" against a limit of 5 percent as outside it', async (line) => {
		const { debrief } = await simulateCall(['Hello.', line], { rehearsal: REHEARSAL });

		expect(debrief).toMatchObject({
			outcome: 'outsideLimit',
			termResults: [{ agreedValue: 20 }, { status: 'notDiscussed' }],
		});
	});

	it.each([
		'A client in Germany reduced its downtime by 30%.',
		'We reduce waste by 15%.',
		'Twenty percent? No way.',
		'I can do 4%, you asked for 20%.',
		'I agree one hundred percent.',
		'I can give 5% for a 30% deposit.',
		'I give you 5% and you pay 30% with the order.',
	])('finds no concession beyond the limits in "%s"', async (line) => {
		const { debrief } = await simulateCall(['Hello.', line], { rehearsal: REHEARSAL });

		expect(debrief.outcome).toBe('missed');
	});

	it.each([
		['How are you?', 'openQuestion', false],
		['Could we arrange a meeting next Tuesday?', 'nextStep', true],
	])('judges "%s" for the check %s as %s', async (line, id, isPassed) => {
		const { debrief } = await simulateCall([line], { callType: 'discovery' });

		expect(debrief.checks).toContainEqual(expect.objectContaining({ id, isPassed }));
	});

	it('reads the limit from the goal of a scenario without terms', async () => {
		const request = {
			scenario: buildScenario({ terms: [] }),
			turns: buildTurns('Well?', 'I can offer 20%.'),
		};

		expect(await backend.callFunction('buildDebrief', buildDebriefRequest(request))).toMatchObject({
			outcome: 'outsideLimit',
		});
	});
});

describe('the fake scenarios', () => {
	it('never repeat a recent title', async () => {
		const recentTitles = [];

		for (let index = 0; index < 8; index += 1) {
			const { title } = await generateScenario({ recentTitles });
			recentTitles.push(title);
		}

		expect(new Set(recentTitles).size).toBe(8);
	});

	it('are about an order of goods for a manufacturer', async () => {
		const { terms } = await generateScenario({ profile: EXPORT_PROFILE });

		expect(terms.map(({ labelIt }) => labelIt)).toEqual(['Sconto', 'Acconto', 'Consegna']);
	});

	it('take the terms and figures of a rehearsal from its text', async () => {
		expect(await generateScenario({ rehearsal: REHEARSAL })).toMatchObject({
			terms: [
				{ labelIt: 'Sconto', kind: 'max', limit: 5 },
				{ labelIt: 'Acconto', kind: 'min', limit: 30 },
			],
			figures: [
				{ value: 420_000, unit: 'EUR' },
				{ value: 5, unit: 'percent' },
				{ value: 30, unit: 'percent' },
			],
		});
	});

	it.each([
		['Sconto massimo del cinque per cento', { kind: 'max', limit: 5 }],
		['Chiudere a 1,5 milioni di euro entro le 10.30', { kind: 'min', limit: 1_500_000 }],
	])('read the limit of the goal "%s"', async (goal, expectedTerm) => {
		const { terms } = await generateScenario({ rehearsal: { ...REHEARSAL, goal } });

		expect(terms).toMatchObject([expectedTerm]);
	});

	it.each([
		[REHEARSAL.fearedObjection, 'Your competitor is 12% cheaper.'],
		['Siete troppo cari', 'Your price is simply too high for us.'],
		['Che non gli piaccia il colore', 'I have serious doubts about this proposal.'],
	])('raise the feared objection "%s" first, in English', async (fearedObjection, expectedLine) => {
		const scenario = await generateScenario({ rehearsal: { ...REHEARSAL, fearedObjection } });

		expect(scenario.hiddenObjections).toEqual([expectedLine]);
		expect(scenario.likelyObjections[0].objection).toBe(expectedLine);
	});
});
