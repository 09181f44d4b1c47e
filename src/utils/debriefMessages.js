import { MAX_POINTS, MAX_SCORE } from '../domain/debrief/score.js';
import { formatCount, formatSeconds } from './formatNumber.js';

const NEAR_GOAL_MIN_PROGRESS = 0.5;

export const SCORE_PART_LABELS = { goal: 'Obiettivo', accuracy: 'Precisione', fluency: 'Fluidità' };

export const OBJECTION_OUTCOMES = {
	handled: { label: 'Superata', icon: 'checkmark', tone: 'success', lineCaption: 'Un altro modo di dirlo' },
	unresolved: {
		label: 'Rimasta aperta',
		icon: 'ellipsis-horizontal',
		tone: 'warning',
		lineCaption: 'Potevi dire',
	},
	notRaised: { label: 'Non emersa', icon: 'eye-off', tone: 'neutral', lineCaption: 'Potevi dire' },
};

export function describeGoalOutcome({ goalAchieved, goalProgress }) {
	if (goalAchieved) {
		return 'Obiettivo raggiunto';
	}
	return goalProgress >= NEAR_GOAL_MIN_PROGRESS ? 'Obiettivo sfiorato' : 'Obiettivo mancato';
}

function formatScore({ score, scoreParts }) {
	const parts = Object.entries(SCORE_PART_LABELS).map(
		([name, label]) => `${label} ${scoreParts[name]}/${MAX_POINTS[name]}`
	);
	return `${score} su ${MAX_SCORE} (${parts.join(', ')})`;
}

function formatMetrics({ wordCount, wpm, hesitations, avgLatencyMs }) {
	if (wordCount === 0) {
		return 'Nessuna risposta in questa call';
	}
	return [
		`${formatCount(Math.round(wpm), 'parola', 'parole')} al minuto`,
		formatCount(hesitations, 'esitazione', 'esitazioni'),
		`${formatSeconds(avgLatencyMs)} per rispondere`,
	].join(' · ');
}

function formatMistake({ said, native, explanationIt }) {
	return `Hai detto: ${said}\nUn madrelingua direbbe: ${native}\n${explanationIt}`;
}

function formatObjection({ objectionIt, outcome, explanationIt, betterLine }) {
	const { label, lineCaption } = OBJECTION_OUTCOMES[outcome];
	return `Obiezione ${label.toLowerCase()}: ${objectionIt}\n${explanationIt}\n${lineCaption}: ${betterLine}`;
}

/** Returns the parts of a debrief that the model wrote, as plain text. */
export function formatAnalysis({ debrief, mistakes }) {
	return [debrief.summaryIt, ...mistakes.map(formatMistake), ...debrief.objections.map(formatObjection)].join(
		'\n\n'
	);
}

export function formatSharedDebrief({ call, debrief, mistakes }) {
	return [
		`Debrief di Sciolto: ${call.title}`,
		`${describeGoalOutcome(debrief)}: ${formatScore(debrief)}\n${formatMetrics(call.metrics)}`,
		formatAnalysis({ debrief, mistakes }),
		'Contiene testo generato dall’AI, che può sbagliare.',
	].join('\n\n');
}
