import {
	getKeyPhraseCount,
	getObjectionCount,
	LIKELY_OBJECTION_COUNT,
	MAX_FIGURE_COUNT,
} from '../prompts/scenarioPrompt.js';
import { MAX_TERM_COUNT } from '../schemas.js';
import { normalizeTerm } from './terms.js';

const MAX_GOAL_SUMMARY_LENGTH = 40;

// `nextTurn` receives no rehearsal, so the toughness reaches the counterpart through the brief.
const MANNER_BY_TOUGHNESS = {
	friendly: 'Your manner is friendly: you want this to work, and you meet a fair proposal halfway.',
	demanding: 'Your manner is demanding: you make no small talk, question every claim and concede slowly.',
	inflexible:
		'Your manner is inflexible: you are cold and brief, you repeat your position, and you would rather have no agreement than a poor one.',
};

// Models count characters badly, and a long summary is no reason to reject a scenario.
function truncateText(text, maxLength) {
	const characters = [...text];
	return characters.length <= maxLength
		? text
		: `${characters
				.slice(0, maxLength - 1)
				.join('')
				.trimEnd()}…`;
}

function buildRehearsalFields(output, { toughness }) {
	return {
		counterpartBrief: `${output.counterpartBrief}\n${MANNER_BY_TOUGHNESS[toughness]}`,
		hiddenObjections: output.likelyObjections.map(({ objection }) => objection),
		likelyObjections: output.likelyObjections.slice(0, LIKELY_OBJECTION_COUNT),
		figures: output.figures.slice(0, MAX_FIGURE_COUNT),
	};
}

/** Builds a Scenario from the parsed `request` of `generateScenario` and the model's parsed `output`. */
export function assembleScenario({ request, output, id, createdAt }) {
	const fields = {
		...output,
		...(request.rehearsal
			? buildRehearsalFields(output, request.rehearsal)
			: { likelyObjections: [], figures: [] }),
	};
	return {
		...fields,
		id,
		callType: request.callType,
		difficulty: request.difficulty,
		level: request.profile.level,
		title: fields.title ?? fields.company,
		goalSummary: truncateText(fields.goalSummary ?? fields.userGoal, MAX_GOAL_SUMMARY_LENGTH),
		terms: fields.terms
			.map(normalizeTerm)
			.filter((term) => term !== null)
			.slice(0, MAX_TERM_COUNT),
		hiddenObjections: fields.hiddenObjections.slice(0, getObjectionCount(request)),
		keyPhrases: fields.keyPhrases.slice(0, getKeyPhraseCount(request)),
		targetWeakPoints: request.topCategories,
		targetPatternIds: request.topPatternIds,
		practicePhrases: request.practicePhrases,
		createdAt,
	};
}
