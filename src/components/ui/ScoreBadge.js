import { View } from 'react-native';
import { DEMOTION_SCORE_THRESHOLD, PROMOTION_MIN_SCORE } from '../../domain/debrief/difficulty.js';
import { MAX_SCORE } from '../../domain/debrief/score.js';
import { useAnimatedProgress } from '../../hooks/ui/useAnimation.js';
import AppText from './AppText.js';
import Ring from './Ring.js';

/** Returns 'success' for a score that can raise the difficulty, 'warning' for one that can lower it, or 'accent'. */
function getScoreTone(score) {
	if (score >= PROMOTION_MIN_SCORE) {
		return 'success';
	}
	return score < DEMOTION_SCORE_THRESHOLD ? 'warning' : 'accent';
}

/** A call's score in a ring. The figure scales with `size` and not with the system text size, so that it fits. */
export default function ScoreBadge({ score, size = 46 }) {
	const animatedProgress = useAnimatedProgress(score / MAX_SCORE);

	return (
		<View accessible aria-label={`Punteggio: ${score} su ${MAX_SCORE}`}>
			<Ring
				animatedProgress={animatedProgress}
				size={size}
				strokeWidth={size / 11}
				tone={getScoreTone(score)}
			>
				<AppText
					variant="heading"
					allowFontScaling={false}
					style={{ fontSize: size / 3, lineHeight: size / 2 }}
				>
					{score}
				</AppText>
			</Ring>
		</View>
	);
}
