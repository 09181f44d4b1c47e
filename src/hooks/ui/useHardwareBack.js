import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is defined, Android's back button calls it instead of navigating. */
export function useHardwareBack(onBack) {
	const isFocused = useIsFocused();

	useEffect(() => {
		if (Platform.OS !== 'android' || !isFocused || !onBack) {
			return undefined;
		}
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [isFocused, onBack]);
}
