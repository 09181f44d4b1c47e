import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { getSuggestedCallType } from '../../domain/scenario/suggestedCallType.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useProfile } from '../../hooks/useProfile.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS } from '../../styles/palettes.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import { formatCount } from '../../utils/formatNumber.js';
import StartCallButton from '../scenario/StartCallButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Waveform from '../ui/Waveform.js';

function getTitle(profile, calls) {
	if (!profile || calls.length === 0) {
		return 'Ancora nessuna call: inizia la prima';
	}
	return CALL_TYPES[getSuggestedCallType(profile.focusTypes, calls)].callToAction;
}

function describeGoalProgress(practiceMinutes, dailyGoalMin) {
	const minutesText = formatCount(practiceMinutes, 'minuto', 'minuti');
	return practiceMinutes < dailyGoalMin
		? `Oggi ${minutesText} su ${dailyGoalMin}`
		: `Oggi ${minutesText}: obiettivo raggiunto`;
}

export default function StartCallCard({ calls, practiceMinutes }) {
	const styles = useHomeStyles();
	const { profile } = useProfile();
	const isOnline = useIsOnline();
	const color = isOnline ? 'onFill' : 'text';

	const content = (
		<>
			<View style={layouts.row}>
				<View style={styles.callCardText}>
					{profile && (
						<AppText variant="secondary" color={color}>
							{describeGoalProgress(practiceMinutes, profile.dailyGoalMin)}
						</AppText>
					)}
					<AppText variant="heading" color={color}>
						{getTitle(profile, calls)}
					</AppText>
				</View>
				<Waveform height={64} barWidth={7} barCount={6} color={color} style={styles.callCardWaveform} />
			</View>
			<StartCallButton variant="inverse" />
		</>
	);

	if (!isOnline) {
		return <Card style={styles.callCard}>{content}</Card>;
	}
	return (
		<LinearGradient {...GRADIENTS.brand} style={styles.callCard}>
			{content}
		</LinearGradient>
	);
}
