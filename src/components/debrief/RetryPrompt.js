import { View } from 'react-native';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';
import AnnotatedText from './AnnotatedText.js';

/** The counterpart's `line` and what the user answered in the call. `originalParts` is the annotated `turn`. */
export default function RetryPrompt({ scenario, line, turn, originalParts }) {
	const styles = useDebriefStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<>
			<View style={styles.retryPrompt}>
				{!isCompactLayout && <Portrait name={scenario.counterpartName} size={88} />}
				<AppText color="textMuted" align="center">
					{getCounterpartFirstName(scenario)} ti ha detto
				</AppText>
				<AppText variant={isCompactLayout ? 'label' : 'heading'} align="center" isEnglish>
					{line}
				</AppText>
			</View>
			<Card style={layouts.textStack}>
				<AppText variant="caption" color="textMuted">
					In call hai risposto dopo {formatSeconds(turn.latencyMs)}
				</AppText>
				<AnnotatedText parts={originalParts} />
			</Card>
		</>
	);
}
