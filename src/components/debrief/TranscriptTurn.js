import { View } from 'react-native';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatTimer } from '../../utils/formatNumber.js';
import ReportButton from '../report/ReportButton.js';
import AppText from '../ui/AppText.js';
import UserTurn from './UserTurn.js';

function CounterpartTurn({ turn, scenario }) {
	const styles = useDebriefStyles();

	return (
		<View style={styles.counterpartTurn}>
			<View style={styles.counterpartBubble}>
				<AppText isEnglish aria-label={`${getCounterpartFirstName(scenario)}: ${turn.text}`}>
					{turn.text}
				</AppText>
			</View>
			<ReportButton
				label={`Segnala la frase, minuto ${formatTimer(turn.startMs)}`}
				contentType="line"
				content={turn.text}
			/>
		</View>
	);
}

export default function TranscriptTurn({ turn, detail, mistakes = [] }) {
	return turn.speaker === 'user' ? (
		<UserTurn turn={turn} detail={detail} mistakes={mistakes} />
	) : (
		<CounterpartTurn turn={turn} scenario={detail.scenario} />
	);
}
