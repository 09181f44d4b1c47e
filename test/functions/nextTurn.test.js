import { buildTurnRequest } from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

async function callWithOutput(name, output) {
	const backend = await createSubscribedBackend();
	backend.languageModel.setOutput(name, output);
	return backend.callFunction(name, buildTurnRequest());
}

describe('nextTurn', () => {
	it.each([
		['That is **far** too much.', 'That is far too much.'],
		['That is *not* enough.', 'That is not enough.'],
		['*No.* We could *pause* the order.', 'No. We could pause the order.'],
		['Deal 👍🏽! Great 👨‍💼 news 🇬🇧.', 'Deal! Great news.'],
		['*sighs* Fine.', 'Fine.'],
		['Well, *sighs deeply* fine. (Laughs) Go on.', 'Well, fine. Go on.'],
		['Fine. *taps the desk* Go on. [long pause]', 'Fine. Go on.'],
		['*Takes a deep breath* Fine. (Checks notes) Go on. [Phone rings]', 'Fine. Go on.'],
		['Well, *exhales* okay.', 'Well, okay.'],
		['> ~~Maybe~~ 1️⃣', 'Maybe 1'],
		['Hello <break time="1s"/> there.<|im_end|>', 'Hello there.'],
		['Sam: Hello.', 'Hello.'],
		['Mr. Whitfield:Hello.', 'Hello.'],
		['Sam Whitfield, Norvale: Hello.\nSam: Go on.', 'Hello. Go on.'],
		['Why? Learner: Because.', 'Why?'],
		['<thinking>My limit is 6%.</thinking> No.', 'No.'],
		['**Sam Whitfield (annoyed):** "No."', 'No.'],
		['Counterpart: Why?\nLearner: Because.', 'Why?'],
		['<think>My limit is 6%.\nRefuse.</think> No.', 'No.'],
		['My limit is 6%.</think>No.', 'No.'],
		['No. <think>My limit is', 'No.'],
		['We pay €48.000.', 'We pay €48,000.'],
		['It is 1.250.000,50 euros, or 2,5%.', 'It is 1,250,000.50 euros, or 2.5%.'],
	])('speaks %j as %j', async (text, expectedText) => {
		expect(await callWithOutput('nextTurn', { text })).toMatchObject({ text: expectedText });
	});

	it.each([
		'Bottom line: it is too much.',
		'Fine (we can pause the order) for now.',
		'Options 1,2,3 are under <5% and >2%, on 1.5 million at 10.30.',
		'It is €48,000 (plus VAT), due at 10:30.',
		'The rate is 3.125%, on 1.250 million, or 0.125 each.',
		'You said "maybe", not "yes"',
	])('leaves %j unchanged', async (text) => {
		expect(await callWithOutput('nextTurn', { text })).toMatchObject({ text });
	});

	it('cuts a very long line after a whole sentence', async () => {
		const { text } = await callWithOutput('nextTurn', { text: `It is too much. ${'And more '.repeat(100)}` });

		expect(text).toBe('It is too much.');
	});

	it.each(['', '*sighs*', '🙂 …', '<think>Refuse.</think>'])(
		'blames the model for %j, which has no words to speak',
		async (text) => {
			await expect(callWithOutput('nextTurn', { text })).rejects.toMatchObject({
				code: 'internal',
				details: { reason: 'invalidModelOutput' },
			});
		}
	);

	it.each([
		['sceptical', 'sceptical'],
		['furious', 'neutral'],
	])('returns the mood %s as %s', async (mood, expectedMood) => {
		expect(await callWithOutput('nextTurn', { mood })).toMatchObject({ mood: expectedMood });
	});
});

describe('suggestReply', () => {
	it('returns the opening and the whole sentence', async () => {
		const hint = { text: 'What would you…', sentence: 'What would you need to see?' };

		expect(await callWithOutput('suggestReply', hint)).toEqual(hint);
	});

	it('shows the whole sentence when the opening is empty', async () => {
		expect(await callWithOutput('suggestReply', { text: '', sentence: 'Why is that?' })).toMatchObject({
			text: 'Why is that?',
		});
	});
});
