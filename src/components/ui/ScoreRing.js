import { View } from 'react-native';
import { useAnimatedProgress } from '../../hooks/ui/useAnimation.js';
import { layouts } from '../../styles/layouts.js';
import AppText from './AppText.js';
import Ring from './Ring.js';

export default function ScoreRing({ score, maxScore, ...ringProps }) {
	const animatedProgress = useAnimatedProgress(score / maxScore);

	return (
		<Ring animatedProgress={animatedProgress} {...ringProps}>
			<View accessible aria-label={`${score} su ${maxScore}`} style={layouts.centered}>
				<AppText variant="display">{score}</AppText>
				<AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
					su {maxScore}
				</AppText>
			</View>
		</Ring>
	);
}
