import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIcon from '../components/ui/AppIcon.js';
import { usePalette } from '../context/PaletteContext.js';
import HomeScreen from '../screens/HomeScreen.js';
import ProgressScreen from '../screens/progress/ProgressScreen.js';
import RepairsScreen from '../screens/repairs/RepairsScreen.js';
import SettingsMenuScreen from '../screens/settings/SettingsMenuScreen.js';
import { FONTS } from '../styles/tokens.js';
import { requireMistakes } from './screenLayouts.js';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator();

function buildTabOptions(title, icon) {
	return {
		title,
		// The default label on iOS ends with English words ("tab, 1 of 4").
		tabBarAccessibilityLabel: title,
		tabBarIcon: ({ focused }) => (
			<AppIcon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'accent' : 'textMuted'} />
		),
	};
}

export default function BottomTabs() {
	const colors = usePalette();
	const insets = useSafeAreaInsets();
	const screenOptions = {
		headerShown: false,
		// The bar has a fixed height, which would clip scaled labels.
		tabBarAllowFontScaling: false,
		tabBarInactiveTintColor: colors.textMuted,
		tabBarLabelStyle: { fontFamily: FONTS.semibold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
		tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
	};

	return (
		<Tab.Navigator screenOptions={screenOptions}>
			<Tab.Screen name="Home" component={HomeScreen} options={buildTabOptions('Home', 'home')} />
			<Tab.Screen
				name="Repairs"
				component={RepairsScreen}
				layout={requireMistakes}
				options={buildTabOptions('Ripassi', 'repeat')}
			/>
			<Tab.Screen
				name="Progress"
				component={ProgressScreen}
				options={buildTabOptions('Progressi', 'stats-chart')}
			/>
			<Tab.Screen
				name="Settings"
				component={SettingsMenuScreen}
				options={buildTabOptions('Impostazioni', 'settings')}
			/>
		</Tab.Navigator>
	);
}
