import { buildScenario } from './recordBuilders.js';

export const SITUATION = 'Linea di confezionamento da 420.000 €.';
export const GOAL = 'Chiudere con al massimo il 5% di sconto.';

const LIKELY_OBJECTIONS = [
	['Your competitor is cheaper.', 'What does their quote include?', 'Che cosa include la loro offerta?'],
	['We need ninety days.', 'I can do that with a down payment.', 'Posso farlo con un acconto.'],
	['Delivery is too slow.', 'When do you need it?', 'Per quando vi serve?'],
	['My director must approve.', 'What will they ask you?', 'Che cosa ti chiederà?'],
].map(([objection, answer, answerIt]) => ({ objection, answer, answerIt }));

const KEY_PHRASES = [
	['Thanks for making the time.', 'Grazie per il tuo tempo.'],
	['What matters most to you?', 'Che cosa conta di più per voi?'],
	['What is behind that concern?', 'Da dove nasce questo dubbio?'],
	['I can be flexible on the warranty.', 'Sulla garanzia posso venirvi incontro.'],
	['Shall we agree on the next step?', 'Concordiamo il prossimo passo?'],
].map(([english, italian]) => ({ english, italian }));

/** A real call three days after the day on which the tests start. */
export function buildRehearsal(overrides) {
	return {
		id: 'rehearsal-1',
		date: '2027-01-11',
		callType: 'negotiation',
		situation: SITUATION,
		goal: GOAL,
		counterpart: '',
		toughness: 'friendly',
		fearedObjection: 'Che un concorrente costa meno.',
		concessions: '',
		scenario: buildScenario({
			title: 'Prezzo della linea',
			userGoal: GOAL,
			difficulty: 1,
			figures: [{ labelIt: 'prezzo', value: 420_000, unit: 'EUR' }],
			likelyObjections: LIKELY_OBJECTIONS,
			keyPhrases: KEY_PHRASES,
		}),
		scenarioIds: ['scenario-1'],
		followUp: null,
		...overrides,
	};
}
