import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { SPACING } from '../../styles/tokens.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import ScoreRing from '../ui/ScoreRing.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';

/** The last screen of a repair session or a drill. `children` lists what to practise again. */
export default function SessionSummary({
	correctCount,
	itemCount,
	title,
	subtitle,
	secondaryAction,
	children,
}) {
	const navigation = useNavigation();
	const ringSize = useIsCompactLayout() ? 128 : 168;
	const footer = (
		<>
			<AppButton label="Fatto" onPress={navigation.goBack} />
			{secondaryAction}
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<View style={styles.result}>
				<ScoreRing
					score={correctCount}
					maxScore={itemCount}
					size={ringSize}
					strokeWidth={14}
					tone={correctCount >= itemCount / 2 ? 'success' : 'warning'}
				/>
				<AppText role="heading" variant="title" align="center" style={styles.title}>
					{title}
				</AppText>
				<AppText color="textMuted" align="center">
					{subtitle}
				</AppText>
			</View>
			{children}
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	result: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
	title: { marginTop: SPACING.md },
});
