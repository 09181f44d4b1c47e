import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CALL_OUTCOMES } from '../../../constants/callOutcomes.js';
import { findLatestCall, isScoredCall } from '../../domain/debrief/callRecords.js';
import { useHasLargeText } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import { formatShortRelativeDate } from '../../utils/formatDate.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import CallAvatar from '../progress/CallAvatar.js';
import CallHistoryLink from '../progress/CallHistoryLink.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import RowText from '../ui/RowText.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScoreBadge from '../ui/ScoreBadge.js';
import SectionTitle from '../ui/SectionTitle.js';

/** "Ieri · obiettivo raggiunto" */
function describeCall({ localDate, outcome }, today) {
	const dateText = formatShortRelativeDate(localDate, today);
	return outcome === null ? dateText : `${dateText} · ${CALL_OUTCOMES[outcome].label.toLowerCase()}`;
}

function InlineMetric({ value, label }) {
	const styles = useHomeStyles();

	return (
		<View style={styles.callMetric}>
			<AppText variant="secondaryStrong">{value}</AppText>
			<AppText variant="caption" color="textMuted">
				{label}
			</AppText>
		</View>
	);
}

function LatestCallCard({ callRecord, today }) {
	const styles = useHomeStyles();
	const navigation = useNavigation();
	const hasLargeText = useHasLargeText();
	const { wpm, hesitations, avgLatencyMs } = callRecord.metrics;

	return (
		<ScalePressable
			accessibilityHint="Apre il debrief"
			onPress={() => navigation.navigate('Debrief', { callId: callRecord.id })}
		>
			<Card style={styles.callCard}>
				<View style={layouts.row}>
					{!hasLargeText && <CallAvatar callRecord={callRecord} size={42} />}
					<RowText title={callRecord.title} description={describeCall(callRecord, today)} />
					<ScoreBadge score={callRecord.score} size={42} />
				</View>
				<View style={styles.callMetrics}>
					<InlineMetric value={Math.round(wpm)} label="parole/min" />
					<InlineMetric value={hesitations} label={hesitations === 1 ? 'esitazione' : 'esitazioni'} />
					<InlineMetric value={formatSeconds(avgLatencyMs)} label="per rispondere" />
				</View>
			</Card>
		</ScalePressable>
	);
}

export default function LatestCallSection({ callRecords, today }) {
	const latestCall = findLatestCall(callRecords, isScoredCall);
	const hasLaterCall =
		latestCall !== null && callRecords.some(({ startedAt }) => startedAt > latestCall.startedAt);

	return (
		<>
			<SectionTitle
				title={hasLaterCall ? 'Ultima call valutata' : 'Ultima call'}
				trailing={<CallHistoryLink />}
			/>
			{latestCall ? (
				<LatestCallCard callRecord={latestCall} today={today} />
			) : (
				<Card>
					<AppText variant="secondary" color="textMuted">
						Ritmo, esitazioni e tempo di risposta compaiono qui dopo una call di 2 minuti in cui dici almeno
						20 parole.
					</AppText>
				</Card>
			)}
		</>
	);
}
