import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import PhraseRow from '../ui/PhraseRow.js';
import TipText from '../ui/TipText.js';

export default function QuickReplyComparison({ item, transcript = null }) {
	return (
		<>
			<Card>
				<CaptionedText caption="Il cliente ha detto">
					<AppText isEnglish>{item.prompt}</AppText>
				</CaptionedText>
				{transcript !== null && (
					<>
						<Divider />
						<CaptionedText caption="Abbiamo sentito">
							<AppText isEnglish>{transcript}</AppText>
						</CaptionedText>
					</>
				)}
			</Card>
			<Card>
				<PhraseRow caption="Una risposta modello" text={item.modelAnswer} />
				<TipText text={item.tipIt} />
			</Card>
		</>
	);
}
