import { ServiceError } from '../../functions/src/errors.js';
import { writeDebrief } from './languageModelScripts/debriefScript.js';
import { writeCounterpartLine, writeHint } from './languageModelScripts/dialogueScript.js';
import { writeEvaluation } from './languageModelScripts/evaluationScript.js';
import { writeScenario } from './languageModelScripts/scenarioScript.js';
import { writeTranslation } from './languageModelScripts/translationScript.js';

const SCRIPTS = {
	generateScenario: writeScenario,
	nextTurn: writeCounterpartLine,
	suggestReply: writeHint,
	buildDebrief: writeDebrief,
	evaluateAnswer: writeEvaluation,
	translateText: writeTranslation,
};

/** A deterministic language model. A prompt has the name of the callable that sends it. */
export function createFakeLanguageModel() {
	const requests = [];
	const overridesByName = {};
	const pendingFailureCounts = {};

	return {
		requests,

		async generateJson({ name, instructions, input }) {
			requests.push({ name, instructions, input });
			if (pendingFailureCounts[name] > 0) {
				pendingFailureCounts[name] -= 1;
				throw new ServiceError('unavailable', `Scripted failure of the fake language model (${name})`);
			}
			const overrides = overridesByName[name];
			const fields = typeof overrides === 'function' ? await overrides(input) : overrides;
			return { ...SCRIPTS[name](input), ...fields };
		},

		/** `overrides` replaces fields of every later output: an object, or a possibly async function of the input. */
		setOutput(name, overrides) {
			overridesByName[name] = overrides;
		},

		failNextRequests(name, count = 1) {
			pendingFailureCounts[name] = count;
		},

		listInputs: (name) => requests.filter((request) => request.name === name).map(({ input }) => input),
	};
}
