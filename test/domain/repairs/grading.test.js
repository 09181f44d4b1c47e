import { gradeAttempt, gradeRepair } from '../../../src/domain/repairs/grading.js';
import { buildMistake } from '../../support/recordBuilders.js';

const PREPOSITION_MISTAKE = {
	said: 'It depends of the size of the order.',
	native: 'It depends on the size of the order.',
};

function getGrade(transcript, phrases) {
	return gradeAttempt({ transcript, ...phrases }).grade;
}

describe('gradeAttempt', () => {
	describe('similarity', () => {
		it.each([
			[0.85, 'good', 15],
			[0.84, 'hard', 16],
			[0.6, 'hard', 40],
			[0.59, 'again', 41],
		])('grades a similarity of %d as %s', (similarity, grade, editCount) => {
			const transcript = 'x'.repeat(editCount).padEnd(100, 'b');

			expect(gradeAttempt({ transcript, native: 'b'.repeat(100) })).toEqual({
				grade,
				similarity: expect.closeTo(similarity, 5),
			});
		});

		it.each(['', ' … ', 'Um, uh.'])('grades the wordless transcript %j as again', (transcript) => {
			expect(gradeAttempt({ transcript, ...PREPOSITION_MISTAKE })).toEqual({ grade: 'again', similarity: 0 });
		});

		it.each([
			['um we can offer fifteen hundred euros', 'We can offer 1.500 €.'],
			["He's left", 'He has left.'],
			["We'd sent it", 'We had sent it.'],
			["The contract's ready", 'The contract is ready.'],
			['its fine', "It's fine."],
			['a followup', 'A follow-up.'],
			['500 m', 'five hundred million'],
			['500m', 'five hundred metres'],
			['three thirty', '3.30'],
			['three thirty', '330'],
			['Does 10.20 work?', 'Does ten twenty work?'],
			['from 9.15 to 10.45', 'From nine fifteen to ten forty-five.'],
			['The ratio is 1.25', 'The ratio is one point two five.'],
			['from 2.25 to 2.75%', 'From two point two five to two point seven five percent.'],
			['1.25 to 1.50 million', 'One point two five to one point five million.'],
			['300 m2', 'three hundred square metres'],
			['We sell at 4.55', 'We sell at four point five five.'],
			['We sell at 4.50 per unit', 'We sell at €4.50 per unit.'],
			['The rate is at 1.08', 'The rate is at one point oh eight.'],
			['Yes, I agree with you', 'I agree with you.'],
			['Okay, well, I agree', 'I agree.'],
			['Well, yes, I agree', 'Yes, I agree.'],
		])('gives %j a similarity of 1 to %j', (transcript, native) => {
			expect(gradeAttempt({ transcript, native })).toEqual({ grade: 'good', similarity: 1 });
		});
	});

	describe('a mistake that is still present', () => {
		it.each([
			['It depends of the budget.', 'It depends on the budget.'],
			['Let us discuss about the delivery terms.', 'Let us discuss the delivery terms.'],
			['I am account manager at Norvale.', 'I am an account manager at Norvale.'],
			['Can you tell me what is the price?', 'Can you tell me what the price is?'],
			['I need more informations about the plan.', 'I need more information about the plan.'],
			['We start on the 5 of May.', 'We start on the 5th of May.'],
			['We are gonna send the offer.', 'We are going to send the offer.'],
			['It costs fifty euro a month.', 'It costs fifty euros a month.'],
		])('grades the unchanged %j as again', (said, native) => {
			expect(getGrade(said, { said, native })).toBe('again');
		});

		it('grades as again when a removed word is kept beside its replacement', () => {
			expect(getGrade('It depends of on the size of the order', PREPOSITION_MISTAKE)).toBe('again');
		});

		it('grades as again when another wrong word replaces the mistake', () => {
			expect(getGrade('It depends from the size of the order', PREPOSITION_MISTAKE)).toBe('again');
		});

		it('grades as again when only one of two mistakes is corrected', () => {
			const said = 'We work with them since three years in the retail.';
			const native = 'We have been working with them for three years in retail.';

			expect(getGrade('We have been working with them for three years in the retail', { said, native })).toBe(
				'again'
			);
		});

		it('grades as again when the word order is kept and another word is misrecognized', () => {
			const said = 'We deliver always the orders within the week.';
			const native = 'We always deliver the orders within the week.';

			expect(getGrade('We deliver always the order within the week', { said, native })).toBe('again');
		});

		it('grades as again when an informal form is repeated with a filler', () => {
			expect(getGrade('Um, we wanna sign', { said: 'We wanna sign.', native: 'We want to sign.' })).toBe(
				'again'
			);
		});
	});

	describe('a corrected mistake', () => {
		it('grades the native phrase as good although it contains the removed word elsewhere', () => {
			expect(getGrade('it depends on the size of the order', PREPOSITION_MISTAKE)).toBe('good');
		});

		it('grades as good when the adjacent word is misrecognized', () => {
			expect(getGrade('It depend on the size of the order', PREPOSITION_MISTAKE)).toBe('good');
		});

		it('grades as good when the removed word is repeated elsewhere', () => {
			expect(getGrade('It depends on the size of, of the order', PREPOSITION_MISTAKE)).toBe('good');
		});

		it('grades as good when "\'s" stands for the added "has"', () => {
			expect(
				getGrade("It's increased a lot", {
					said: 'It is increased a lot.',
					native: 'It has increased a lot.',
				})
			).toBe('good');
		});

		it('grades as good when a symbol hides the corrected word', () => {
			expect(getGrade('It costs €50.', { said: 'It costs 50 euro.', native: 'It costs 50 euros.' })).toBe(
				'good'
			);
		});

		it('grades as hard when the attempt is as close to said as to native', () => {
			const phrases = { said: 'Please call to Sam.', native: 'Please call Sam.' };

			expect(getGrade('Please call Sam instead', phrases)).toBe('hard');
		});

		it('grades as hard when the rest of the phrase differs', () => {
			expect(getGrade('It depends on the size of your contract', PREPOSITION_MISTAKE)).toBe('hard');
		});
	});

	describe('amounts', () => {
		it.each([
			['We can offer a fifty percent discount', 'We can offer a 15% discount.'],
			['The annual fee would be €15 million', 'The annual fee would be €1.5 million.'],
			['The price per seat is going to be €325', 'The price per seat is going to be €3.25.'],
			['The price for the whole team is $900', 'The price for the whole team is €900.'],
			['Our standard payment term is thirty weeks', 'Our standard payment term is 30 days.'],
			['We can deliver everything by May 30th', 'We can deliver everything by May 13th.'],
			['We can deliver everything by Thursday', 'We can deliver everything by Tuesday.'],
			['I will send you the updated proposal today', 'I will send you the updated proposal tomorrow.'],
			['Shall we schedule the demo at 8 a.m.', 'Shall we schedule the demo at 8 p.m.?'],
			['Our gross margin last year was 25%', 'Our gross margin last year was 20.5%.'],
			['Can we speak tomorrow at 330', 'Can we speak tomorrow at 3.30?'],
			['Can we speak tomorrow at three hundred and five', 'Can we speak tomorrow at 3:05?'],
			['The minimum order is half past three units', 'The minimum order is 330 units.'],
			['I will send you the updated proposal last week', 'I will send you the updated proposal next week.'],
			['I will send you the updated proposal this week', 'I will send you the updated proposal next week.'],
			['We need the payment after the delivery date', 'We need the payment before the delivery date.'],
			['The tolerance of this part is 5 cm', 'The tolerance of this part is 5 mm.'],
			['We can sell these units at 4.05', 'We can sell these units at €4.50.'],
			['The rollout is planned for Q2', 'The rollout is planned for Q3.'],
			['We have been their supplier since twenty', 'We have been their supplier since 2020.'],
		])('grades %j for %j as again', (transcript, native) => {
			expect(getGrade(transcript, { native })).toBe('again');
		});

		it.each([
			['The price for the whole team is nine hundred', 'The price for the whole team is €900.'],
			['Our standard payment term is thirty day', 'Our standard payment term is 30 days.'],
			['I see your points about the budget', 'I see your point about the budget.'],
		])('grades %j for %j as good', (transcript, native) => {
			expect(getGrade(transcript, { native })).toBe('good');
		});
	});

	describe('negations', () => {
		it.each([
			['We can go any lower than that', "We can't go any lower than that."],
			["We can't include the training", 'We can include the training.'],
			['We have ever missed a deadline', 'We have never missed a deadline.'],
			['There is now room in the budget', 'There is no room in the budget.'],
			['That deadline is possible for us', 'That deadline is impossible for us.'],
			[
				"We can't change the date but we can change the total price",
				"We can change the date but we can't change the total price.",
			],
		])('grades %j for %j as again', (transcript, native) => {
			expect(getGrade(transcript, { native })).toBe('again');
		});

		it('does not treat a leading "no" as a negation', () => {
			expect(
				getGrade("No, we can't go any lower than that", { native: "We can't go any lower than that." })
			).toBe('good');
		});

		it('does not treat a repeated leading "no" as a negation', () => {
			expect(
				getGrade("No, no, we can't go any lower than that price", {
					native: "We can't go any lower than that price.",
				})
			).toBe('good');
		});

		it('does not treat a false start as a second negation', () => {
			expect(
				getGrade("We can't, we can't go any lower than that", { native: "We can't go any lower than that." })
			).toBe('hard');
		});
	});
});

describe('gradeRepair', () => {
	const AGREE_MISTAKE = buildMistake({ said: 'I am agree with you.', native: 'I agree with you.' });

	it('grades an accepted alternative as good', () => {
		const mistake = { ...AGREE_MISTAKE, acceptedAlternatives: ['You’re right.', 'I completely agree.'] };

		expect(gradeRepair('I completely agree', [mistake])).toEqual({
			grade: 'good',
			outcome: 'alternative',
			target: 'I completely agree.',
		});
	});

	it('rejects the mistake inside an accepted alternative', () => {
		const mistake = { ...AGREE_MISTAKE, acceptedAlternatives: ['I agree with you on that point.'] };

		expect(gradeRepair('I am agree with you on that point', [mistake]).grade).toBe('again');
	});

	it('rejects the older of two merged mistakes', () => {
		const native = 'It depends on the quantity.';
		const mistakes = [
			buildMistake({ said: 'It depend on the quantity.', native }),
			buildMistake({ said: 'It depends of the quantity.', native }),
		];

		expect(gradeRepair('It depend on the quantity', mistakes)).toMatchObject({
			grade: 'again',
			outcome: 'incorrect',
		});
	});

	it('rejects a mistake that a merged mistake lists as an alternative', () => {
		const native = 'Could you send me the offer?';
		const mistakes = [
			buildMistake({ said: 'Send me the offer.', native }),
			buildMistake({
				said: 'Could you to send me the offer?',
				native,
				acceptedAlternatives: ['Send me the offer!'],
			}),
		];

		expect(gradeRepair('Send me the offer', mistakes).grade).toBe('again');
	});

	it('does not call a good attempt with a different word a match', () => {
		expect(gradeRepair('It depend on the volume', [buildMistake()])).toMatchObject({
			grade: 'good',
			outcome: 'nearMatch',
		});
	});

	it('grades a saved phrase that has no said', () => {
		expect(gradeRepair('It depends on the volume', [buildMistake({ said: null })]).outcome).toBe('match');
	});

	it.each([
		['Honestly I am agree', 'I am agree with you.', 'I agree with you.'],
		['I am account manager in Milan', 'I am account manager.', 'I am an account manager.'],
		['We wanna sign', 'We wanna sign.', 'We want to sign.'],
		['We can offer fifty percent', 'We can to offer 15%.', 'We can offer 15%.'],
		['It depend of the volume', 'It depends of the volume.', 'It depends on the volume.'],
		['We can go lower', 'We no can go lower.', 'We can’t go lower.'],
		['I disagree with you', 'I am agree with you.', 'I agree with you.'],
	])('finds %j incorrect without the model', (transcript, said, native) => {
		expect(gradeRepair(transcript, [buildMistake({ said, native })]).outcome).toBe('incorrect');
	});

	it.each([
		['I completely agree', 'I am agree with you.', 'I agree with you.'],
		['It depends upon the volume', 'It depends of the volume.', 'It depends on the volume.'],
		['Can you explain that?', 'Can you explain me that?', 'Can you explain that to me?'],
		['That is our final price', 'We no can go lower.', 'We can’t go lower.'],
		['That deadline is not possible', 'That deadline is unpossible.', 'That deadline is impossible.'],
		['We have to pay', 'We must to pay.', 'We must pay.'],
		['Let’s talk about the price', 'Let’s discuss about the price.', 'Let’s discuss the price.'],
		['Can you tell me the plan?', 'Can you explain me the plan?', 'Can you explain the plan to me?'],
		['I must check', 'I must control.', 'I need to check.'],
		['No problem, I’ll send you the offer', 'I send you the offer.', 'I’ll send you the offer.'],
		['We are unable to go any lower', 'We can’t go more low.', 'We can’t go any lower.'],
		['I need to check first', 'I must control.', 'I need to check.'],
		['Could you repeat that one more time, please?', null, 'Could you repeat that, please?'],
	])('leaves the other wording %j to the model', (transcript, said, native) => {
		expect(gradeRepair(transcript, [buildMistake({ said, native })]).outcome).toBe('reworded');
	});
});
