import { layouts } from '../../styles/layouts.js';
import ScenarioTerms from '../scenario/ScenarioTerms.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import PhraseSection from '../ui/PhraseSection.js';
import CallSheet from './CallSheet.js';

export default function CallNotesSheet({ scenario, snapshot, onClose }) {
	return (
		<CallSheet title="I tuoi appunti" snapshot={snapshot} onClose={onClose}>
			<CaptionedText caption="Il tuo obiettivo" style={layouts.textStack}>
				<AppText variant="label">{scenario.userGoal}</AppText>
				<AppText variant="secondary" color="textMuted">
					{scenario.situationIt}
				</AppText>
			</CaptionedText>
			<ScenarioTerms terms={scenario.terms} />
			<PhraseSection title="Frasi da avere pronte" phrases={scenario.keyPhrases} />
			<PhraseSection title="Parole cercate" phrases={snapshot.lookups} />
			<PhraseSection
				title="Dai tuoi ripassi"
				phrases={scenario.practicePhrases.map((english) => ({ english }))}
			/>
		</CallSheet>
	);
}
