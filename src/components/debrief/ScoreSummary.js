import { useWindowDimensions, View } from 'react-native';
import { MAX_POINTS, MAX_SCORE } from '../../domain/debrief/score.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { describeGoalOutcome, SCORE_PART_LABELS } from '../../utils/debriefMessages.js';
import { getScoreTone } from '../../utils/scoreTone.js';
import AppText from '../ui/AppText.js';
import ProgressBar from '../ui/ProgressBar.js';
import ScoreRing from '../ui/ScoreRing.js';
import DebriefHero from './DebriefHero.js';

// Fixed column widths align the three bars.
const LABEL_WIDTH = 66;
const POINTS_WIDTH = 40;

function ScorePart({ label, points, maxPoints }) {
	const styles = useDebriefStyles();
	const { fontScale } = useWindowDimensions();
	const labelStyle = { width: LABEL_WIDTH * fontScale, maxWidth: '48%' };
	const pointsStyle = { width: POINTS_WIDTH * fontScale, maxWidth: '30%' };

	return (
		<View accessible aria-label={`${label}: ${points} su ${maxPoints}`} style={styles.scorePart}>
			<AppText variant="caption" color="textMuted" style={labelStyle}>
				{label}
			</AppText>
			<ProgressBar progress={points / maxPoints} style={layouts.fill} />
			<AppText variant="captionStrong" align="right" style={pointsStyle}>
				{points}/{maxPoints}
			</AppText>
		</View>
	);
}

export default function ScoreSummary({ debrief }) {
	const { score, scoreParts } = debrief;
	const ringSize = useIsCompactLayout() ? 100 : 112;

	return (
		<DebriefHero
			illustration={
				<ScoreRing score={score} maxScore={MAX_SCORE} size={ringSize} tone={getScoreTone(score)} />
			}
			title={describeGoalOutcome(debrief)}
		>
			{Object.entries(SCORE_PART_LABELS).map(([name, label]) => (
				<ScorePart key={name} label={label} points={scoreParts[name]} maxPoints={MAX_POINTS[name]} />
			))}
		</DebriefHero>
	);
}
