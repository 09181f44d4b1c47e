import { diffPhrases } from '../../domain/text/wordDiff.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import PhraseRow from '../ui/PhraseRow.js';

/** Compares the native phrase with `transcript` or, without one, with what was said in the call. */
export default function CorrectionCard({ mistake, transcript, shouldAutoPlay }) {
	const nativeVariant = useIsCompactLayout() ? 'label' : 'heading';
	const correction = diffPhrases(mistake.said, mistake.native);
	const { saidParts, nativeParts } = transcript ? diffPhrases(transcript, mistake.native) : correction;
	// An exact answer has no difference to mark, so the native phrase marks the original correction instead.
	const hasDifference = [...saidParts, ...nativeParts].some((part) => part.isChanged);

	return (
		<Card>
			<PhraseRow caption="Un madrelingua direbbe" text={mistake.native} shouldAutoPlay={shouldAutoPlay}>
				<MarkedPhrase
					parts={hasDifference ? nativeParts : correction.nativeParts}
					mark="added"
					variant={nativeVariant}
				/>
			</PhraseRow>
			<Divider />
			<CaptionedText caption={transcript ? 'Abbiamo sentito' : 'In call avevi detto'}>
				<MarkedPhrase parts={saidParts} mark="removed" />
			</CaptionedText>
			<AppText variant="secondary" color="textMuted">
				{mistake.explanationIt}
			</AppText>
		</Card>
	);
}
