import { annotateTurn } from '../../domain/debrief/transcript.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';
import AnnotatedText from './AnnotatedText.js';

/** The counterpart's `line` and the `turn` that answered it in the call. */
export default function RetryPrompt({ scenario, line, turn, mistakes, isLinePlaying }) {
	const styles = useDebriefStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<>
			<Card style={styles.retryPrompt}>
				<Portrait
					name={scenario.counterpartName}
					size={isCompactLayout ? 64 : 132}
					isSpeaking={isLinePlaying}
				/>
				<AppText color="textMuted" align="center">
					{getCounterpartFirstName(scenario)} ti ha detto
				</AppText>
				<AppText variant={isCompactLayout ? 'label' : 'heading'} align="center" isEnglish>
					{line}
				</AppText>
			</Card>
			<Card style={layouts.textStack}>
				<AppText variant="caption" color="textMuted">
					In call hai risposto dopo {formatSeconds(turn.latencyMs)}
				</AppText>
				<AnnotatedText parts={annotateTurn(turn, mistakes)} />
			</Card>
		</>
	);
}
