import { View } from 'react-native';
import { calculateConversationStats } from '../../domain/debrief/strategy.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import MetricTile from '../metrics/MetricTile.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ProgressBar from '../ui/ProgressBar.js';

export default function ConversationCard({ detail }) {
	const styles = useDebriefStyles();
	const { scenario, turns, hintCount } = detail;
	const { userTalkPercent, questionCount, longestTurnMs } = calculateConversationStats(turns);

	return (
		<Card>
			<View accessible style={layouts.tightStack}>
				<AppText variant="caption" color="textMuted">
					Tempo di parola
				</AppText>
				<View style={layouts.spreadRow}>
					<AppText variant="secondaryStrong">Tu {userTalkPercent}%</AppText>
					<AppText variant="secondary" color="textMuted" style={layouts.shrink}>
						{getCounterpartFirstName(scenario)} {100 - userTalkPercent}%
					</AppText>
				</View>
				<ProgressBar progress={userTalkPercent / 100} />
			</View>
			<View style={styles.statTiles}>
				<MetricTile value={questionCount} label={questionCount === 1 ? 'domanda fatta' : 'domande fatte'} />
				<MetricTile value={`${Math.round(longestTurnMs / SECOND_MS)}\u00A0s`} label="turno più lungo" />
				<MetricTile value={hintCount} label={hintCount === 1 ? 'spunto usato' : 'spunti usati'} />
			</View>
		</Card>
	);
}
