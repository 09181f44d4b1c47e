import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { getTint } from '../../styles/palettes.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';
import ScoreRing from '../ui/ScoreRing.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';
import { DEFAULT_PORTRAIT_NAME } from './PortraitMessage.js';

const FIGURE_SIZE = 112;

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
	const colors = usePalette();
	const tone = correctCount >= itemCount / 2 ? 'success' : 'warning';
	const footer = (
		<>
			<AppButton label="Fatto" onPress={navigation.goBack} />
			{secondaryAction}
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<Card style={[styles.result, { backgroundColor: getTint(colors, tone) }]}>
				<View style={styles.figures}>
					<Portrait name={DEFAULT_PORTRAIT_NAME} size={FIGURE_SIZE} />
					<ScoreRing
						score={correctCount}
						maxScore={itemCount}
						size={FIGURE_SIZE}
						strokeWidth={10}
						tone={tone}
					/>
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
