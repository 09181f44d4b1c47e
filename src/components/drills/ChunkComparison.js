import { joinTiles } from '../../domain/drills/chunks.js';
import { diffPhrases } from '../../domain/text/wordDiff.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import PhraseRow from '../ui/PhraseRow.js';
import DrillTip from './DrillTip.js';

/** `attempt` is `{ caption, text, isCorrect }` or null. The differences of an incorrect attempt are marked. */
export default function ChunkComparison({ chunk, attempt = null, isPlaybackDisabled = false }) {
	const phraseVariant = useIsCompactLayout() ? 'label' : 'heading';
	const phrase = joinTiles(chunk.tiles);
	const isMarked = attempt !== null && !attempt.isCorrect;
	const { saidParts, nativeParts } = isMarked
		? diffPhrases(attempt.text, phrase)
		: { saidParts: [{ text: attempt?.text }], nativeParts: [{ text: phrase }] };

	return (
		<Card>
			<PhraseRow caption="Un madrelingua direbbe" text={phrase} isDisabled={isPlaybackDisabled}>
				<MarkedPhrase parts={nativeParts} mark="added" variant={phraseVariant} />
			</PhraseRow>
			<DrillTip text={chunk.noteIt} />
			{attempt && (
				<>
					<Divider />
					<CaptionedText caption={attempt.caption}>
						<MarkedPhrase parts={saidParts} mark="removed" />
					</CaptionedText>
				</>
			)}
		</Card>
	);
}
