import { useNavigation } from '@react-navigation/native';
import { getScoredCalls } from '../../domain/debrief/callRecords.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import MetricsCard from '../metrics/MetricsCard.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ScalePressable from '../ui/ScalePressable.js';
import SectionTitle from '../ui/SectionTitle.js';

export default function LatestCallSection({ calls }) {
	const styles = useHomeStyles();
	const navigation = useNavigation();
	const [latestCall, previousCall] = getScoredCalls(calls).reverse();
	const historyLink = (
		<AppButton
			label="Tutte le call"
			variant="text"
			onPress={() => navigation.navigate('CallHistory')}
			style={styles.sectionLink}
		/>
	);

	return (
		<>
			<SectionTitle title="Ultima call" trailing={historyLink} />
			{latestCall ? (
				<ScalePressable
					accessibilityHint="Apre il debrief"
					onPress={() => navigation.navigate('Debrief', { callId: latestCall.id })}
				>
					<MetricsCard metrics={latestCall.metrics} previousMetrics={previousCall?.metrics} />
				</ScalePressable>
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
