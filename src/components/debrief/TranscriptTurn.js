import { View } from 'react-native';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatTimer } from '../../utils/formatNumber.js';
import CounterpartBubble from '../answer/CounterpartBubble.js';
import { buildReportAction } from '../report/ReportForm.js';
import AppText from '../ui/AppText.js';
import MenuButton from '../ui/MenuButton.js';
import PhraseRow from '../ui/PhraseRow.js';
import UserTurn from './UserTurn.js';

function CounterpartTurn({ turn, scenario }) {
	const styles = useDebriefStyles();
	const firstName = getCounterpartFirstName(scenario);
	const startTime = formatTimer(turn.startMs);

	return (
		<View style={styles.counterpartTurn}>
			<View style={layouts.shrink}>
				<CounterpartBubble name={scenario.counterpartName} caption={firstName} text={turn.text} />
			</View>
			<MenuButton
				label={`Altre azioni, minuto ${startTime}`}
				color="textMuted"
				style={styles.turnMenu}
				title={`La frase di ${firstName}`}
				actions={[buildReportAction({ contentType: 'line', content: turn.text })]}
			>
				<PhraseRow caption={`Minuto ${startTime}`} text={turn.text}>
					<AppText isEnglish>{turn.text}</AppText>
				</PhraseRow>
			</MenuButton>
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
