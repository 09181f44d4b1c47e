const NEXT_STEP_CHECK = {
	id: 'nextStep',
	passedTitle: 'Hai fissato il prossimo passo',
	missedTitle: 'Manca il prossimo passo',
	skill: 'fissa il prossimo passo',
};
const EXPLORE_OBJECTION_CHECK = {
	id: 'exploreObjection',
	passedTitle: 'Hai indagato l’obiezione',
	missedTitle: 'Non hai indagato l’obiezione',
	skill: 'indaga l’obiezione',
};
const EVIDENCE_CHECK = {
	id: 'giveEvidence',
	passedTitle: 'Hai portato un caso concreto',
	missedTitle: 'Manca un caso concreto',
	skill: 'porta un caso concreto',
};

/** What the debrief checks in each call type. functions/src/prompts/callChecks.js describes the same ids to the model. */
export const CALL_CHECKS = {
	discovery: [
		{
			id: 'openQuestion',
			passedTitle: 'Hai fatto domande aperte',
			missedTitle: 'Mancano le domande aperte',
			skill: 'fai domande aperte',
		},
		{
			id: 'quantifyProblem',
			passedTitle: 'Hai chiesto quanto costa il problema',
			missedTitle: 'Non hai chiesto quanto costa il problema',
			skill: 'chiedi quanto costa il problema',
		},
		{
			id: 'decisionMaker',
			passedTitle: 'Hai chiesto chi decide',
			missedTitle: 'Non hai chiesto chi decide',
			skill: 'scopri chi decide',
		},
		NEXT_STEP_CHECK,
	],
	negotiation: [
		EXPLORE_OBJECTION_CHECK,
		{
			id: 'tradeConcession',
			passedTitle: 'Hai concesso solo in cambio',
			missedTitle: 'Non hai proposto uno scambio',
			skill: 'concedi solo in cambio',
		},
		{
			id: 'defendValue',
			passedTitle: 'Hai difeso il valore',
			missedTitle: 'Non hai difeso il valore',
			skill: 'difendi il valore',
		},
		NEXT_STEP_CHECK,
	],
	objection: [
		{
			id: 'acknowledgeConcern',
			passedTitle: 'Hai accolto il dubbio',
			missedTitle: 'Non hai accolto il dubbio',
			skill: 'accogli il dubbio',
		},
		EXPLORE_OBJECTION_CHECK,
		EVIDENCE_CHECK,
		NEXT_STEP_CHECK,
	],
	pitch: [
		{
			id: 'stateBenefit',
			passedTitle: 'Hai detto che cosa ci guadagnano',
			missedTitle: 'Non hai detto che cosa ci guadagnano',
			skill: 'parti dal vantaggio',
		},
		EVIDENCE_CHECK,
		{
			id: 'checkInterest',
			passedTitle: 'Hai coinvolto chi ascolta',
			missedTitle: 'Non hai coinvolto chi ascolta',
			skill: 'coinvolgi chi ascolta',
		},
		NEXT_STEP_CHECK,
	],
};
