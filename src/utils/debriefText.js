// A debrief as plain text, to share or to report.
import { CALL_OUTCOMES } from '../../constants/callOutcomes.js';
import { listLookupPhrases } from '../domain/debrief/phrases.js';
import { MAX_POINTS, MAX_SCORE } from '../domain/debrief/score.js';
import { listJudgedTerms } from '../domain/debrief/strategy.js';
import {
	ADVICE_PREFIX,
	BETTER_LINE_CAPTION,
	describeFreeze,
	describeTermResult,
	getCounterpartLimitCaption,
	listTitledChecks,
	OBJECTION_OUTCOMES,
	SCORE_PARTS,
} from './debriefMessages.js';
import { formatCount, formatSeconds } from './formatNumber.js';
import { formatAmount } from './termMessages.js';

function joinLines(lines) {
	return lines.filter(Boolean).join('\n');
}

function joinParagraphs(paragraphs) {
	return paragraphs.filter(Boolean).join('\n\n');
}

/** Returns an empty string when `body` is empty. */
function formatSection(title, body) {
	return body && `${title.toUpperCase()}\n${body}`;
}

function formatScore({ score, scoreParts }) {
	const parts = Object.entries(SCORE_PARTS).map(
		([name, { label }]) => `${label} ${scoreParts[name]}/${MAX_POINTS[name]}`
	);
	return `${score} su ${MAX_SCORE} (${parts.join(', ')})`;
}

function formatMetrics({ wordCount, wpm, hesitations, avgLatencyMs }) {
	if (wordCount === 0) {
		return 'Nessuna risposta trascritta in questa call';
	}
	return [
		`${formatCount(Math.round(wpm), 'parola', 'parole')} al minuto`,
		formatCount(hesitations, 'esitazione', 'esitazioni'),
		`${formatSeconds(avgLatencyMs)} per rispondere`,
	].join(' · ');
}

export function formatMistake({ said, native, explanationIt }) {
	return `Hai detto: ${said}\nUn madrelingua direbbe: ${native}\n${explanationIt}`;
}

function formatLookup({ intentIt, native }) {
	return `${intentIt}: ${native}`;
}

function formatUpgrade({ said, native, explanationIt }) {
	return `Invece di «${said}»: ${native}\n${explanationIt}`;
}

function formatTerm(term) {
	const limitText = term.unit === null ? '' : ` (limite ${formatAmount(term.limit, term.unit)})`;
	return `${term.labelIt}${limitText}: ${describeTermResult(term).toLowerCase()}`;
}

function formatDeal({ scenario, debrief }) {
	const { counterpartLimitIt } = debrief;
	return joinLines([
		...listJudgedTerms({ scenario, debrief }).map(formatTerm),
		counterpartLimitIt && `${getCounterpartLimitCaption(scenario)}: «${counterpartLimitIt}»`,
	]);
}

function formatCheck(check) {
	return joinLines([
		`${check.isPassed ? '✓' : '✗'} ${check.title}`,
		check.quote && `“${check.quote}”`,
		check.betterLine && `${BETTER_LINE_CAPTION}: ${check.betterLine}`,
	]);
}

function formatObjection({ objectionIt, outcome, explanationIt, betterLine }) {
	const { label, lineCaption } = OBJECTION_OUTCOMES[outcome];
	return `${label}: ${objectionIt}\n${explanationIt}\n${lineCaption}: ${betterLine}`;
}

function formatFreeze(freeze) {
	return joinLines([
		freeze.contextLine && `“${freeze.contextLine}”`,
		describeFreeze(freeze),
		`${BETTER_LINE_CAPTION}: ${freeze.betterLine}`,
	]);
}

/** Returns the parts of the debrief in `detail` that the model wrote. */
export function formatAnalysis({ detail, mistakes }) {
	const { summaryIt, adviceIt, upgrades, objections, freezes } = detail.debrief;

	return joinParagraphs([
		joinLines([summaryIt, adviceIt && `${ADVICE_PREFIX} ${adviceIt}`]),
		formatSection('Il risultato', formatDeal(detail)),
		formatSection('Come l’hai condotta', joinLines(listTitledChecks(detail).map(formatCheck))),
		formatSection('Obiezioni nascoste', joinParagraphs(objections.map(formatObjection))),
		formatSection('Silenzi più lunghi', joinParagraphs(freezes.map(formatFreeze))),
		formatSection('Errori', joinParagraphs(mistakes.map(formatMistake))),
		formatSection('Parole cercate', joinLines(listLookupPhrases(detail).map(formatLookup))),
		formatSection('Puoi dirlo meglio', joinParagraphs(upgrades.map(formatUpgrade))),
	]);
}

export function formatSharedDebrief({ callRecord, detail, mistakes }) {
	const { debrief } = detail;

	return joinParagraphs([
		`Debrief di Sciolto: ${callRecord.title}`,
		`${CALL_OUTCOMES[debrief.outcome].label}: ${formatScore(debrief)}\n${formatMetrics(callRecord.metrics)}`,
		formatAnalysis({ detail, mistakes }),
		'Contiene testo generato dall’AI, che può sbagliare.',
	]);
}
