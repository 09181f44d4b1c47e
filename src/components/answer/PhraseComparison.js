import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import PhraseRow from '../ui/PhraseRow.js';
import TipText from '../ui/TipText.js';

/** The native `text` above the user's version, as `diffPhrases` parts. Without `saidCaption` it omits the latter. */
export default function PhraseComparison({
	text,
	nativeParts,
	saidCaption,
	saidParts,
	tip,
	...playButtonProps
}) {
	const nativeVariant = useIsCompactLayout() ? 'label' : 'heading';

	return (
		<Card>
			<PhraseRow caption="Un madrelingua direbbe" text={text} {...playButtonProps}>
				<MarkedPhrase parts={nativeParts} mark="added" variant={nativeVariant} />
			</PhraseRow>
			{saidCaption && (
				<>
					<Divider />
					<CaptionedText caption={saidCaption}>
						<MarkedPhrase parts={saidParts} mark="removed" />
					</CaptionedText>
				</>
			)}
			{tip && <TipText text={tip} />}
		</Card>
	);
}
