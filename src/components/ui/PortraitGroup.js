import { View } from 'react-native';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS, SIZES } from '../../styles/tokens.js';
import Portrait from './Portrait.js';

const SIDE_SIZE_RATIO = 0.74;
const OVERLAP_RATIO = 0.14;

/** Three overlapping portraits, of which the middle one has `size`. The names only select faces. */
export default function PortraitGroup({ size, mood }) {
	const styles = useGroupStyles();
	const sideSize = Math.round(size * SIDE_SIZE_RATIO);

	return (
		<View style={styles.group}>
			<Portrait name="Morgan" size={sideSize} mood={mood} />
			<View style={[styles.middlePortrait, { marginHorizontal: -size * OVERLAP_RATIO }]}>
				<Portrait name="Sam" size={size} mood={mood} />
			</View>
			<Portrait name="Robin" size={sideSize} mood={mood} />
		</View>
	);
}

const useGroupStyles = createStyleHook((colors) => ({
	group: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
	middlePortrait: {
		zIndex: 1,
		marginVertical: -SIZES.selectionBorder,
		padding: SIZES.selectionBorder,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.background,
	},
}));
