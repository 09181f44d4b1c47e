import { diffPhrases } from '../../domain/text/wordDiff.js';
import PhraseComparison from '../answer/PhraseComparison.js';

/** Shows the phrase of `attempt`, a result of gradeChunkAttempt, and under `caption` any text that differs from it. */
export default function ChunkComparison({ chunk, attempt, caption }) {
	return (
		<PhraseComparison
			{...diffPhrases(attempt.text, attempt.phrase)}
			text={attempt.phrase}
			saidCaption={attempt.isMatch ? null : caption}
			tip={chunk.noteIt}
		/>
	);
}
