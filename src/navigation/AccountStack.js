import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccountSession } from '../context/AccountSessionContext.js';
import { useTrialReminder } from '../hooks/paywall/useTrialReminder.js';
import { useRehearsalReminders } from '../hooks/scenario/useRehearsalReminders.js';
import { useDailyReminder } from '../hooks/settings/useDailyReminder.js';
import { useProfile } from '../hooks/useProfile.js';
import DataSettingsScreen from '../screens/account/DataSettingsScreen.js';
import RecoveryCodeScreen from '../screens/account/RecoveryCodeScreen.js';
import RecoverySignInScreen from '../screens/account/RecoverySignInScreen.js';
import CallScreen from '../screens/CallScreen.js';
import DebriefScreen from '../screens/debrief/DebriefScreen.js';
import TurnRetryScreen from '../screens/debrief/TurnRetryScreen.js';
import ChunkMachineScreen from '../screens/drills/ChunkMachineScreen.js';
import EarGymScreen from '../screens/drills/EarGymScreen.js';
import QuickReplyScreen from '../screens/drills/QuickReplyScreen.js';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen.js';
import PaywallScreen from '../screens/paywall/PaywallScreen.js';
import SubscriptionScreen from '../screens/paywall/SubscriptionScreen.js';
import CallHistoryScreen from '../screens/progress/CallHistoryScreen.js';
import MistakePatternScreen from '../screens/progress/MistakePatternScreen.js';
import RehearsalFollowUpScreen from '../screens/rehearsal/RehearsalFollowUpScreen.js';
import RehearsalFormScreen from '../screens/rehearsal/RehearsalFormScreen.js';
import RehearsalNotesScreen from '../screens/rehearsal/RehearsalNotesScreen.js';
import RehearsalScreen from '../screens/rehearsal/RehearsalScreen.js';
import RepairSessionScreen from '../screens/repairs/RepairSessionScreen.js';
import ScenarioBriefScreen from '../screens/scenario/ScenarioBriefScreen.js';
import ScenarioPickerScreen from '../screens/scenario/ScenarioPickerScreen.js';
import AppInfoScreen from '../screens/settings/AppInfoScreen.js';
import LegalScreen from '../screens/settings/LegalScreen.js';
import ProfileSettingsScreen from '../screens/settings/ProfileSettingsScreen.js';
import ReminderSettingsScreen from '../screens/settings/ReminderSettingsScreen.js';
import VoiceSettingsScreen from '../screens/voice/VoiceSettingsScreen.js';
import VoiceSetupScreen from '../screens/voice/VoiceSetupScreen.js';
import BottomTabs from './BottomTabs.js';
import {
	renderCallLayout,
	requireCallAccess,
	requireMicrophone,
	requireMistakes,
	requireProfile,
	requireRehearsal,
	requireRepairAccess,
} from './screenLayouts.js';
import { useStackScreenOptions } from './useStackScreenOptions.js';

const Stack = createNativeStackNavigator();

export default function AccountStack() {
	const { account } = useAccountSession();
	const { profile } = useProfile();
	const initialRouteName = profile || account.isOnboardingDeferred ? 'Tabs' : 'Onboarding';
	const screenOptions = useStackScreenOptions();
	useDailyReminder();
	useRehearsalReminders();
	useTrialReminder();

	return (
		<Stack.Navigator initialRouteName={initialRouteName} screenOptions={screenOptions}>
			<Stack.Screen name="Tabs" component={BottomTabs} />
			<Stack.Screen name="Onboarding" component={OnboardingScreen} />
			<Stack.Screen name="VoiceSetup" component={VoiceSetupScreen} layout={requireProfile} />
			<Stack.Screen name="Paywall" component={PaywallScreen} />
			<Stack.Screen name="ScenarioPicker" component={ScenarioPickerScreen} layout={requireCallAccess} />
			<Stack.Screen name="ScenarioBrief" component={ScenarioBriefScreen} layout={requireCallAccess} />
			<Stack.Screen name="RehearsalForm" component={RehearsalFormScreen} layout={requireCallAccess} />
			<Stack.Screen name="RehearsalEditor" component={RehearsalFormScreen} layout={requireRehearsal} />
			<Stack.Screen name="Rehearsal" component={RehearsalScreen} layout={requireRehearsal} />
			<Stack.Screen name="RehearsalNotes" component={RehearsalNotesScreen} layout={requireRehearsal} />
			<Stack.Screen name="RehearsalFollowUp" component={RehearsalFollowUpScreen} layout={requireRehearsal} />
			<Stack.Screen
				name="Call"
				component={CallScreen}
				layout={renderCallLayout}
				options={{ gestureEnabled: false }}
			/>
			<Stack.Screen name="Debrief" component={DebriefScreen} layout={requireMistakes} />
			<Stack.Screen name="TurnRetry" component={TurnRetryScreen} layout={requireMicrophone} />
			<Stack.Screen name="CallHistory" component={CallHistoryScreen} />
			<Stack.Screen name="MistakePattern" component={MistakePatternScreen} layout={requireMistakes} />
			<Stack.Screen name="RepairSession" component={RepairSessionScreen} layout={requireRepairAccess} />
			<Stack.Screen name="QuickReply" component={QuickReplyScreen} layout={requireMicrophone} />
			<Stack.Screen name="ChunkMachine" component={ChunkMachineScreen} layout={requireMicrophone} />
			<Stack.Screen name="EarGym" component={EarGymScreen} />
			<Stack.Screen name="ProfileSettings" component={ProfileSettingsScreen} layout={requireProfile} />
			<Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} layout={requireProfile} />
			<Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} layout={requireProfile} />
			<Stack.Screen name="Subscription" component={SubscriptionScreen} />
			<Stack.Screen name="DataSettings" component={DataSettingsScreen} />
			<Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
			<Stack.Screen name="RecoverySignIn" component={RecoverySignInScreen} />
			<Stack.Screen name="AppInfo" component={AppInfoScreen} />
			<Stack.Screen name="Legal" component={LegalScreen} />
		</Stack.Navigator>
	);
}
