import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Places `children` side by side at equal widths. They wrap when one would be under `minWidth` times the text scale. */
export default function EqualColumns({ minWidth = 130, children, ...viewProps }) {
	const { fontScale } = useWindowDimensions();
	const flexBasis = minWidth * Math.max(1, fontScale);

	return (
		<View style={styles.columns} {...viewProps}>
			{Children.toArray(children).map((child) => (
				<View key={child.key} style={[styles.column, { flexBasis }]}>
					{child}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
	column: { flexGrow: 1, flexShrink: 1 },
});
