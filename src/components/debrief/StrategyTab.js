import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { OBJECTION_OUTCOMES } from '../../utils/debriefMessages.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PhraseRow from '../ui/PhraseRow.js';
import SectionTitle from '../ui/SectionTitle.js';
import Tag from '../ui/Tag.js';
import ConversationCard from './ConversationCard.js';

function ObjectionCard({ objection }) {
	const { lineCaption, ...tagProps } = OBJECTION_OUTCOMES[objection.outcome];

	return (
		<Card>
			<View style={layouts.row}>
				<Tag {...tagProps} />
			</View>
			<View style={layouts.textStack}>
				<AppText variant="bodyStrong">{objection.objectionIt}</AppText>
				<AppText variant="secondary" color="textMuted">
					{objection.explanationIt}
				</AppText>
			</View>
			<PhraseRow caption={lineCaption} text={objection.betterLine} />
		</Card>
	);
}

export default function StrategyTab({ detail }) {
	const { objections } = detail.debrief;

	return (
		<>
			<ConversationCard detail={detail} />
			<SectionTitle title={objections.length === 1 ? 'L’obiezione nascosta' : 'Le obiezioni nascoste'} />
			{objections.map((objection, index) => (
				<ObjectionCard key={index} objection={objection} />
			))}
		</>
	);
}
