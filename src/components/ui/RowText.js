import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppText from './AppText.js';

/** The title and description that fill the middle of a row. */
export default function RowText({ title, titleTag, description, isEnglish }) {
	return (
		<View style={layouts.fill}>
			<View style={styles.titleLine}>
				<AppText variant="bodyStrong" isEnglish={isEnglish} style={layouts.shrink}>
					{title}
				</AppText>
				{titleTag}
			</View>
			{Boolean(description) && (
				<AppText variant="secondary" color="textMuted">
					{description}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	titleLine: { ...layouts.wrappingRow, rowGap: 0 },
});
