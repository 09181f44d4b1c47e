import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';

export default function SectionTitle({ title, trailing }) {
	return (
		<View style={styles.row}>
			<AppText role="heading" variant="label" style={layouts.shrink}>
				{title}
			</AppText>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { ...layouts.spreadRow, flexWrap: 'wrap', rowGap: 0, marginTop: SPACING.sm },
});
