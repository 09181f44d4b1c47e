import { View } from 'react-native';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import Divider from './Divider.js';

/** One row of a virtualized list. Consecutive items look like one ListGroup. */
export default function ListGroupItem({ index, itemCount, children }) {
	const styles = useItemStyles();

	return (
		<View style={[styles.item, index === 0 && styles.firstItem, index === itemCount - 1 && styles.lastItem]}>
			{index > 0 && <Divider />}
			{children}
		</View>
	);
}

const useItemStyles = createStyleHook((colors) => ({
	item: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
	firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
	lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
