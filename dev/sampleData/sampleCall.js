import { countWords } from '../../src/domain/text/wordCount.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { writeDebrief } from '../../test/fakes/languageModelScripts/debriefScript.js';
import { writeCounterpartLine } from '../../test/fakes/languageModelScripts/dialogueScript.js';
import { writeScenario } from '../../test/fakes/languageModelScripts/scenarioScript.js';
import { buildScenario, buildTurn } from '../../test/support/recordBuilders.js';

const COUNTERPART_WPM = 160;
const TURN_GAP_MS = 2200;
const PAUSE_DURATION_MS = 1600;
const OBJECTION_COUNT = 2;

function buildModelTranscript(turns) {
	return turns.map(({ speaker, text }) => ({ speaker: speaker === 'ai' ? 'counterpart' : 'learner', text }));
}

export function buildSampleScenario({ id, profile, callType, difficulty, recentTitles }) {
	const scenario = writeScenario({ profile, callType, recentTitles });
	const hiddenObjections = scenario.hiddenObjections.slice(0, OBJECTION_COUNT);

	return buildScenario({ ...scenario, id, callType, difficulty, level: profile.level, hiddenObjections });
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

	lines.forEach((line, index) => {
		const { text } = writeCounterpartLine({ scenario, transcript: buildModelTranscript(turns) });
		const pauses =
			index < pauseCount ? [{ textOffset: line.indexOf('. ') + 2, durationMs: PAUSE_DURATION_MS }] : [];
		appendTurn({ speaker: 'ai', text, latencyMs: null }, COUNTERPART_WPM);
		appendTurn({ speaker: 'user', text: line, latencyMs, pauses, pauseCount: pauses.length }, wpm);
	});
	return turns;
}

/** What `buildDebrief` returns for `turns` when the language model is the fake. */
export function buildSampleAnalysis({ scenario, turns, createId }) {
	const analysis = writeDebrief({ scenario, transcript: buildModelTranscript(turns) });
	const mistakes = analysis.mistakes.map((mistake) => {
		const turnIndex = turns.findIndex((turn) => turn.speaker === 'user' && turn.text.includes(mistake.said));
		return {
			...mistake,
			id: createId(),
			turnId: turns[turnIndex].id,
			contextLine: turns[turnIndex - 1].text,
		};
	});
	return { ...analysis, mistakes };
}
