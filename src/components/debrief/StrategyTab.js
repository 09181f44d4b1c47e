import { View } from 'react-native';
import { buildBetterLinePhrase } from '../../domain/debrief/phrases.js';
import { useIsNarrowLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import {
	BETTER_LINE_CAPTION,
	describeFreeze,
	listTitledChecks,
	OBJECTION_OUTCOMES,
} from '../../utils/debriefMessages.js';
import CheckRow from '../answer/CheckRow.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import ListSection from '../ui/ListSection.js';
import Portrait from '../ui/Portrait.js';
import SectionTitle from '../ui/SectionTitle.js';
import Tag from '../ui/Tag.js';
import ConversationCard from './ConversationCard.js';
import DealSection from './DealSection.js';
import SuggestedLine from './SuggestedLine.js';

function CheckSection({ detail }) {
	const styles = useDebriefStyles();
	const isNarrow = useIsNarrowLayout();
	const checks = listTitledChecks(detail);
	const passedCount = checks.filter((check) => check.isPassed).length;
	const countText = (
		<AppText variant="secondaryStrong" color="accent">
			{passedCount} su {checks.length}
		</AppText>
	);

	return (
		<ListSection title="Come l’hai condotta" trailing={countText}>
			{checks.map((check) => (
				<View key={check.id}>
					<CheckRow status={check.isPassed ? 'passed' : 'failed'} title={check.title}>
						{check.quote && (
							<AppText variant="secondary" color="textMuted" isEnglish>
								“{check.quote}”
							</AppText>
						)}
					</CheckRow>
					{check.betterLine && (
						<View style={[styles.checkLine, !isNarrow && styles.checkLineIndent]}>
							<SuggestedLine caption={BETTER_LINE_CAPTION} phrase={buildBetterLinePhrase(check, detail.id)} />
						</View>
					)}
				</View>
			))}
		</ListSection>
	);
}

function ObjectionCard({ objection, callId }) {
	const { lineCaption, ...tagProps } = OBJECTION_OUTCOMES[objection.outcome];

	return (
		<Card>
			<View style={layouts.row}>
				<Tag {...tagProps} />
			</View>
			<View>
				<AppText variant="bodyStrong">{objection.objectionIt}</AppText>
				<AppText variant="secondary" color="textMuted">
					{objection.explanationIt}
				</AppText>
			</View>
			<Divider />
			<SuggestedLine caption={lineCaption} phrase={buildBetterLinePhrase(objection, callId)} />
		</Card>
	);
}

function FreezeCard({ freeze, detail }) {
	return (
		<Card>
			<View style={layouts.row}>
				<Tag icon="timer-outline" tone="warning" label={describeFreeze(freeze)} />
			</View>
			{freeze.contextLine !== '' && (
				<View style={layouts.row}>
					<Portrait name={detail.scenario.counterpartName} size={36} mood="neutral" />
					<AppText variant="secondary" isEnglish style={layouts.fill}>
						“{freeze.contextLine}”
					</AppText>
				</View>
			)}
			<Divider />
			<SuggestedLine caption={BETTER_LINE_CAPTION} phrase={buildBetterLinePhrase(freeze, detail.id)} />
		</Card>
	);
}

export default function StrategyTab({ detail }) {
	const { objections, freezes } = detail.debrief;

	return (
		<>
			<DealSection detail={detail} />
			<CheckSection detail={detail} />
			{objections.length > 0 && (
				<SectionTitle title={objections.length === 1 ? 'L’obiezione nascosta' : 'Le obiezioni nascoste'} />
			)}
			{objections.map((objection, index) => (
				<ObjectionCard key={index} objection={objection} callId={detail.id} />
			))}
			{freezes.length > 0 && (
				<SectionTitle title={freezes.length === 1 ? 'Il silenzio più lungo' : 'I silenzi più lunghi'} />
			)}
			{freezes.map((freeze) => (
				<FreezeCard key={freeze.turnId} freeze={freeze} detail={detail} />
			))}
			<SectionTitle title="La call in numeri" />
			<ConversationCard detail={detail} />
		</>
	);
}
