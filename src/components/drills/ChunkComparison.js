import { joinTiles } from '../../domain/drills/chunks.js';
import { diffPhrases } from '../../domain/text/wordDiff.js';
import PhraseComparison from '../answer/PhraseComparison.js';

/** `attempt` is `{ caption, text, isCorrect }` or null. The differences of an incorrect attempt are marked. */
export default function ChunkComparison({ chunk, attempt = null, isPlaybackDisabled = false }) {
	const phrase = joinTiles(chunk.tiles);
	const isMarked = attempt !== null && !attempt.isCorrect;
	const { saidParts, nativeParts } = isMarked
		? diffPhrases(attempt.text, phrase)
		: { saidParts: [{ text: attempt?.text }], nativeParts: [{ text: phrase }] };

	return (
		<PhraseComparison
			text={phrase}
			nativeParts={nativeParts}
			saidCaption={attempt?.caption}
			saidParts={saidParts}
			tip={chunk.noteIt}
			isDisabled={isPlaybackDisabled}
		/>
	);
}
