import { countDaysBetween } from '../domain/time/localDate.js';
import { formatDayOffset, formatRelativeDate, formatWeekdayDate } from './formatDate.js';
import { formatCount } from './formatNumber.js';
import { truncateToLine } from './formatText.js';
import { formatAmount } from './termMessages.js';

const MAX_GOAL_TITLE_LENGTH = 60;

export const NOTES_AI_DISCLOSURE =
	'Questa scheda contiene testi generati dall’AI: controlla le cifre prima di usarle.';

export const NOTES_SECTION_TITLES = {
	figures: 'Le cifre, come si dicono',
	objections: 'Se ti dice…',
	unansweredObjections: 'Potrebbe dirti…',
	usualMistakes: 'Occhio a',
	keyPhrases: 'Frasi da avere pronte',
};

export function getRehearsalTitle({ scenario, goal }) {
	return scenario?.title ?? truncateToLine(goal, MAX_GOAL_TITLE_LENGTH);
}

/** "Giovedì 14 · fra 2 giorni", or "Giovedì 14 gennaio" once `date` has passed */
export function describeRehearsalDate(date, today) {
	if (date < today) {
		return formatRelativeDate(date, today);
	}
	const [weekday, dayOfMonth] = formatWeekdayDate(date).split(' ');
	return `${weekday} ${dayOfMonth} · ${formatDayOffset(date, today)}`;
}

/** "3 simulazioni · ultima 78". `attempts` is the result of `getAttempts`. */
export function describeAttempts(attempts) {
	if (attempts.length === 0) {
		return 'Nessuna simulazione';
	}
	const countText = formatCount(attempts.length, 'simulazione', 'simulazioni');
	const { score } = attempts.at(-1);
	return score === null ? countText : `${countText} · ultima\u00A0${score}`;
}

export function getFollowUpQuestion(date, today) {
	return countDaysBetween(date, today) === 1 ? 'Com’è andata ieri?' : 'Com’è andata la call?';
}

/** "420.000 € · prezzo" */
export function formatFigure({ value, unit, labelIt }) {
	return `${formatAmount(value, unit)} · ${labelIt}`;
}

export function getObjectionsTitle(objections) {
	const hasAnswers = objections.some(({ answer }) => answer !== null);
	return hasAnswers ? NOTES_SECTION_TITLES.objections : NOTES_SECTION_TITLES.unansweredObjections;
}

function formatSection(title, lines) {
	return lines.length === 0 ? null : [title, ...lines.map((line) => `• ${line}`)].join('\n');
}

/** Returns the result of `buildRehearsalNotes` as plain text. */
export function formatSharedNotes({ title, goal, figures, objections, usualMistakes, keyPhrases }) {
	return [
		`${title}\n${goal}`,
		formatSection(
			NOTES_SECTION_TITLES.figures,
			figures.map((figure) => `${formatFigure(figure)}: ${figure.english}`)
		),
		formatSection(
			getObjectionsTitle(objections),
			objections.map(({ objection, answer }) => (answer ? `“${objection}” → ${answer}` : `“${objection}”`))
		),
		formatSection(
			NOTES_SECTION_TITLES.usualMistakes,
			usualMistakes.map(({ said, native }) => `${native} (non «${said}»)`)
		),
		formatSection(
			NOTES_SECTION_TITLES.keyPhrases,
			keyPhrases.map(({ english, italian }) => `${english} (${italian})`)
		),
		NOTES_AI_DISCLOSURE,
	]
		.filter((paragraph) => paragraph !== null)
		.join('\n\n');
}
