import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';

export default function ScreenTitle({ title, subtitle }) {
	return (
		<View style={styles.block}>
			<AppText role="heading" variant="title">
				{title}
			</AppText>
			{subtitle && <AppText color="textMuted">{subtitle}</AppText>}
		</View>
	);
}

const styles = StyleSheet.create({
	block: { gap: SPACING.md, marginBottom: SPACING.sm },
});
