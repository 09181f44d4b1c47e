/** A scripted learner's side of a call. The fake language model recognizes the errors in these lines. */
export const LEARNER_LINES = [
	'Good morning, thanks for your time. I would like to talk about our proposal for next year.',
	'I see. Can you explain me the problem?',
	'Ehm, I understand. It depends of the volume.',
	'If you sign for two years, I can offer eight percent.',
	'I am agree with you. Um, we could include a training session for your team.',
	'We are here since five years. Our customers save about ten hours a week.',
	'I will send you the informations. What else would you need to decide?',
	'Actually we work with forty companies. Uh, I can introduce you to two of them.',
	'We can start in tree weeks. Is important to plan it now.',
	'You must decide this week. Shall we speak again on Thursday to confirm?',
];
