import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppText from './AppText.js';

/** The title and description that fill the middle of a row. `children` go below them. */
export default function RowText({
	title,
	titleTag,
	description,
	descriptionColor = 'textMuted',
	isEnglish,
	children,
}) {
	return (
		<View style={layouts.fill}>
			<View style={styles.titleLine}>
				<AppText variant="bodyStrong" isEnglish={isEnglish} style={layouts.shrink}>
					{title}
				</AppText>
				{titleTag}
			</View>
			{Boolean(description) && (
				<AppText variant="secondary" color={descriptionColor}>
					{description}
				</AppText>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	titleLine: { ...layouts.wrappingRow, rowGap: 0 },
});
