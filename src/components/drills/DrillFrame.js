import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrillStyles } from '../../styles/screens/drills.js';
import StepBar from '../ui/StepBar.js';

/**
 * Keeps the progress bar of `session` mounted, so that it animates between items, and remounts `children` for
 * each item. The bar consumes the top inset, so `children` can be a ScrollScreen without a header.
 */
export default function DrillFrame({ session, children }) {
	const styles = useDrillStyles();
	const insets = useSafeAreaInsets();

	return (
		<View style={[styles.frame, { paddingTop: insets.top }]}>
			<StepBar exitType="close" stepNumber={session.itemIndex + 1} stepCount={session.items.length} />
			<SafeAreaInsetsContext key={session.item.id} value={{ ...insets, top: 0 }}>
				{children}
			</SafeAreaInsetsContext>
		</View>
	);
}
