import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import StepBar from '../ui/StepBar.js';

/**
 * Keeps a progress bar mounted, so that it animates between steps, and remounts `children` for each `contentKey`.
 * The bar consumes the top inset, so `children` can be a ScrollScreen without a header.
 */
export default function StepFrame({ stepNumber, stepCount, contentKey, children }) {
	const colors = usePalette();
	const insets = useSafeAreaInsets();

	return (
		<View style={[layouts.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
			<StepBar exitType="close" stepNumber={stepNumber} stepCount={stepCount} />
			<SafeAreaInsetsContext key={contentKey} value={{ ...insets, top: 0 }}>
				{children}
			</SafeAreaInsetsContext>
		</View>
	);
}
