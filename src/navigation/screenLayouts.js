// Values for a screen's `layout` prop. A gate renders its children once its requirement is met, and until then
// shows what is missing.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import AppButton from '../components/ui/AppButton.js';
import NavyBackdrop from '../components/ui/NavyBackdrop.js';
import ScrollScreen from '../components/ui/ScrollScreen.js';
import SkeletonCard from '../components/ui/SkeletonCard.js';
import StatusScreen from '../components/ui/StatusScreen.js';
import { useEntitlement } from '../context/EntitlementContext.js';
import { useServices } from '../context/ServicesContext.js';
import { hasAiConsent } from '../domain/account/profile.js';
import { getRehearsal } from '../domain/records/selectors.js';
import { useForegroundListener } from '../hooks/useAppStateListener.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useProfile } from '../hooks/useProfile.js';
import { useAreMistakesLoaded, useRecords } from '../hooks/useRecords.js';
import AiConsentScreen from '../screens/onboarding/AiConsentScreen.js';
import EntitlementCheckScreen from '../screens/paywall/EntitlementCheckScreen.js';

/** Returns true from the first render in which `condition` is true, so that a later outage unmounts no call. */
function useLatch(condition) {
	const [isLatched, setIsLatched] = useState(condition);

	if (condition && !isLatched) {
		setIsLatched(true);
	}
	return isLatched || condition;
}

function Redirect({ routeName }) {
	const navigation = useNavigation();

	useEffect(() => {
		navigation.replace(routeName);
	}, [navigation, routeName]);

	return null;
}

function NetworkGate({ children }) {
	const hasBeenOnline = useLatch(useIsOnline());

	if (hasBeenOnline) {
		return children;
	}
	return (
		<StatusScreen
			icon="cloud-offline"
			tone="danger"
			title="Sei offline"
			description="Per le call serve la rete. Appena torna, ripartiamo da qui."
		/>
	);
}

async function resolvePermission(microphone) {
	const permission = await microphone.getPermission();
	return permission === 'undetermined' ? microphone.requestPermission() : permission;
}

function MicrophoneGate({ children }) {
	const { linking, microphone } = useServices();
	const [permission, setPermission] = useState(null);

	useEffect(() => {
		resolvePermission(microphone).then(setPermission);
	}, [microphone]);
	useForegroundListener(() => microphone.getPermission().then(setPermission));

	if (permission === null) {
		return null;
	}
	if (permission === 'granted') {
		return children;
	}
	return (
		<StatusScreen
			icon="mic-off"
			tone="danger"
			title="Serve il microfono"
			description="Con Sciolto ti alleni parlando. Attiva il microfono nelle impostazioni del telefono, poi torna qui."
			action={<AppButton label="Apri impostazioni" onPress={() => linking.openSettings()} />}
		/>
	);
}

function EntitlementGate({ children }) {
	const { accessStatus, subscription } = useEntitlement();
	const hasBeenGranted = useLatch(accessStatus === 'granted');
	// A verification in progress can still find a purchase that completed while the app was closed.
	const isAwaitingVerification = accessStatus === 'inactive' && subscription.isVerifying;

	if (hasBeenGranted) {
		return children;
	}
	if (subscription.status === 'unverified' || isAwaitingVerification) {
		return <EntitlementCheckScreen />;
	}
	return <Redirect routeName="Paywall" />;
}

function ProfileGate({ children }) {
	const { profile } = useProfile();

	return profile ? children : <Redirect routeName="Onboarding" />;
}

function ConsentGate({ children }) {
	const { profile } = useProfile();

	return hasAiConsent(profile) ? children : <AiConsentScreen />;
}

/** The mistakes load right after Home opens, so this skeleton appears only with a very long history. */
function MistakesGate({ children }) {
	if (useAreMistakesLoaded()) {
		return children;
	}
	return (
		<ScrollScreen>
			<SkeletonCard />
			<SkeletonCard opacity={0.5} />
		</ScrollScreen>
	);
}

/** Returns to the tabs when the rehearsal `rehearsalId` is deleted, but not while a call or a debrief covers it. */
function RehearsalGate({ rehearsalId, children }) {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const isDeleted = useRecords(getRehearsal, rehearsalId) === null;

	useEffect(() => {
		if (isDeleted && isFocused) {
			navigation.popTo('Tabs');
		}
	}, [isDeleted, isFocused, navigation]);

	return isDeleted ? null : children;
}

export function requireCallAccess({ children }) {
	return (
		<NetworkGate>
			<MicrophoneGate>
				<EntitlementGate>
					<ProfileGate>
						<ConsentGate>{children}</ConsentGate>
					</ProfileGate>
				</EntitlementGate>
			</MicrophoneGate>
		</NetworkGate>
	);
}

export function requireRepairAccess({ children }) {
	return (
		<MicrophoneGate>
			<EntitlementGate>
				<MistakesGate>{children}</MistakesGate>
			</EntitlementGate>
		</MicrophoneGate>
	);
}

export function requireMicrophone({ children }) {
	return <MicrophoneGate>{children}</MicrophoneGate>;
}

export function requireMistakes({ children }) {
	return <MistakesGate>{children}</MistakesGate>;
}

export function requireRehearsal({ route, children }) {
	return <RehearsalGate rehearsalId={route.params.rehearsalId}>{children}</RehearsalGate>;
}

export function requireProfile({ children }) {
	return <ProfileGate>{children}</ProfileGate>;
}

export function renderCallLayout({ children }) {
	return requireCallAccess({ children: <NavyBackdrop>{children}</NavyBackdrop> });
}
