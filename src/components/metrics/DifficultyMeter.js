import { StyleSheet, View } from 'react-native';
import { MAX_DIFFICULTY } from '../../../constants/difficulty.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADIUS } from '../../styles/tokens.js';

/** Decorative: the caller shows `difficulty` as text. */
export default function DifficultyMeter({ difficulty, tone }) {
	const colors = usePalette();

	return (
		<View aria-hidden style={styles.meter}>
			{Array.from({ length: MAX_DIFFICULTY }, (_, index) => (
				<View
					key={index}
					style={[
						styles.segment,
						{ backgroundColor: colors[tone] },
						index >= difficulty && styles.emptySegment,
					]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	meter: { flexDirection: 'row', gap: 3 },
	segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
	emptySegment: { opacity: 0.16 },
});
