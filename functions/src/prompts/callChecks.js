const nextStep = 'proposed a specific next step, such as a meeting, a document or a date';
const exploreObjection = 'asked what is behind an objection before answering it';
const giveEvidence = 'supported a claim with a customer, a measured result or a reference';

/** What the learner must have done to pass each check. The ids and their order are those of constants/callChecks.js. */
export const CHECK_CRITERIA = {
	discovery: {
		openQuestion: 'asked an open question about how the counterpart works today or what goes wrong',
		quantifyProblem: 'asked what the problem costs in time or money',
		decisionMaker: 'asked who decides, or how the decision is made',
		nextStep,
	},
	negotiation: {
		exploreObjection,
		tradeConcession:
			'made a concession conditional on something in return, and gave nothing away without one',
		defendValue: 'justified the price or the terms by what the counterpart gets',
		nextStep,
	},
	objection: {
		acknowledgeConcern: 'acknowledged a concern without arguing or giving in',
		exploreObjection,
		giveEvidence,
		nextStep,
	},
	pitch: {
		stateBenefit: 'stated an outcome for the counterpart, not only a feature',
		giveEvidence,
		checkInterest: 'asked for the priorities or the reaction of the counterpart',
		nextStep,
	},
};
