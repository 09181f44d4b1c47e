import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProgress } from '../../hooks/ui/useAnimation.js';
import { layouts } from '../../styles/layouts.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';
import Ring from '../ui/Ring.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';
import { DEFAULT_PORTRAIT_NAME } from './PortraitMessage.js';

const FIGURE_SIZE = 112;

function CorrectCountRing({ correctCount, itemCount, tone }) {
	const animatedProgress = useAnimatedProgress(correctCount / itemCount);

	return (
		<Ring animatedProgress={animatedProgress} size={FIGURE_SIZE} tone={tone}>
			<View accessible aria-label={`${correctCount} su ${itemCount}`} style={layouts.centered}>
				<AppText variant="display">{correctCount}</AppText>
				<AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.2}>
					su {itemCount}
				</AppText>
			</View>
		</Ring>
	);
}

/** The last screen of a repair session or a drill. `children` lists what to practise again. */
export default function ResultSummary({
	correctCount,
	itemCount,
	title,
	subtitle,
	secondaryAction,
	children,
}) {
	const navigation = useNavigation();
	const tone = correctCount >= itemCount / 2 ? 'success' : 'warning';
	const footer = (
		<>
			<AppButton label="Fatto" onPress={navigation.goBack} />
			{secondaryAction}
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<Card tone={tone} style={styles.result}>
				<View style={styles.figures}>
					<Portrait name={DEFAULT_PORTRAIT_NAME} size={FIGURE_SIZE} />
					<CorrectCountRing correctCount={correctCount} itemCount={itemCount} tone={tone} />
				</View>
				<AppText role="heading" variant="metric" align="center">
					{title}
				</AppText>
				<AppText color="textMuted" align="center">
					{subtitle}
				</AppText>
			</Card>
			{children}
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	result: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.page, borderRadius: RADIUS.hero },
	figures: { ...layouts.row, gap: SPACING.lg, marginBottom: SPACING.md },
});
