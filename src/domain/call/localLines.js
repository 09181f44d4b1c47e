import { FILLER_LINES, SILENCE_PROMPTS } from '../../../constants/counterpartLines.js';

/** Selects the lines that the counterpart speaks without the model. They are not turns. */
export function createLocalLines() {
	let consecutivePromptCount = 0;
	let fillerCount = 0;

	function takeSilencePrompt() {
		consecutivePromptCount = Math.min(consecutivePromptCount + 1, SILENCE_PROMPTS.length);
		return {
			text: SILENCE_PROMPTS[consecutivePromptCount - 1],
			isLastPrompt: consecutivePromptCount === SILENCE_PROMPTS.length,
		};
	}

	function resetSilencePrompts() {
		consecutivePromptCount = 0;
	}

	function takeFillerLine() {
		const text = FILLER_LINES[fillerCount % FILLER_LINES.length];
		fillerCount += 1;
		return text;
	}

	return { takeSilencePrompt, resetSilencePrompts, takeFillerLine };
}
