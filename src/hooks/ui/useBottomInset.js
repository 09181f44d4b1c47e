import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 inside a tab, where the tab bar covers it. */
export function useBottomInset() {
	const insets = useSafeAreaInsets();
	const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;

	return isInsideTab ? 0 : insets.bottom;
}
