// Sample calls go through the server's prompts and post-processing, with the fake language model in between.
import { assembleDebrief } from '../../functions/src/postprocessing/assembleDebrief.js';
import { assembleScenario } from '../../functions/src/postprocessing/assembleScenario.js';
import { buildDebriefPrompt } from '../../functions/src/prompts/debriefPrompt.js';
import { buildScenarioPrompt } from '../../functions/src/prompts/scenarioPrompt.js';
import { formatTurn } from '../../functions/src/prompts/sharedInstructions.js';
import { upgradeAnalysis } from '../../src/domain/records/formatUpgrade.js';
import { countWords } from '../../src/domain/text/normalizer.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { writeDebrief } from '../../test/fakes/languageModelScripts/debriefScript.js';
import { writeCounterpartLine } from '../../test/fakes/languageModelScripts/dialogueScript.js';
import { writeScenario } from '../../test/fakes/languageModelScripts/scenarioScript.js';
import { buildTurn } from '../../test/support/recordBuilders.js';

const COUNTERPART_WPM = 160;
const TURN_GAP_MS = 2200;
const PAUSE_DURATION_MS = 1600;
// Their mean is 1. The third turn answers the first objection.
const LATENCY_FACTORS = [0.6, 0.8, 1.9, 0.8, 1.1, 0.8];

function runScript(writeOutput, { input, outputSchema }) {
	return outputSchema.parse(writeOutput(input));
}

/** `requestFields` are those of `generateScenario`: `profile`, `callType`, `difficulty` and any optional one. */
export function buildSampleScenario({ id, now, ...requestFields }) {
	const request = {
		topCategories: [],
		topPatternIds: [],
		recentTitles: [],
		practicePhrases: [],
		...requestFields,
	};
	const output = runScript(writeScenario, buildScenarioPrompt(request));
	return assembleScenario({ request, output, id, createdAt: now.toISOString() });
}

/** The fake counterpart's dialogue with a learner who says `lines`, pausing once in each of the first `pauseCount`. */
export function buildSampleTurns({ callId, scenario, lines, wpm, latencyMs, pauseCount, createId }) {
	const turns = [];

	function appendTurn(fields, turnWpm) {
		const startMs = (turns.at(-1)?.endMs ?? 0) + (fields.latencyMs ?? TURN_GAP_MS);
		const speakingMs = Math.round((countWords(fields.text) / turnWpm) * MINUTE_MS);
		turns.push(
			buildTurn({ ...fields, id: createId(), callId, startMs, endMs: startMs + speakingMs, speakingMs })
		);
	}

	function appendCounterpartTurn() {
		const { text } = writeCounterpartLine({ scenario, transcript: turns.map(formatTurn) });
		appendTurn({ speaker: 'ai', text, latencyMs: null }, COUNTERPART_WPM);
	}

	appendCounterpartTurn();
	lines.forEach((text, index) => {
		const textOffset = text.search(/(?<=[.,] )/);
		const pauses =
			index < pauseCount && textOffset > 0 ? [{ textOffset, durationMs: PAUSE_DURATION_MS }] : [];
		const turnLatencyMs = Math.round(latencyMs * LATENCY_FACTORS[index % LATENCY_FACTORS.length]);
		appendTurn({ speaker: 'user', text, latencyMs: turnLatencyMs, pauses, pauseCount: pauses.length }, wpm);
		appendCounterpartTurn();
	});
	return turns;
}

/** What the app makes of the response of `buildDebrief` for `turns`. */
export function buildSampleAnalysis({ scenario, turns, previousAdviceIt, createId }) {
	const request = { scenario, turns, previousAdviceIt };
	const output = runScript(writeDebrief, buildDebriefPrompt(request));
	return upgradeAnalysis(assembleDebrief({ request, output, createId }));
}
