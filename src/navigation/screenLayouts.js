// Values for a screen's `layout` prop. A gate renders the screen once its requirement is met, and until then
// shows what is missing. It then stays open, so that a call in progress is never unmounted.
import NavyBackdrop from '../components/ui/NavyBackdrop.js';
import ConsentGate from './gates/ConsentGate.js';
import EntitlementGate from './gates/EntitlementGate.js';
import MicrophoneGate from './gates/MicrophoneGate.js';
import MistakesGate from './gates/MistakesGate.js';
import NetworkGate from './gates/NetworkGate.js';
import ProfileGate from './gates/ProfileGate.js';
import RehearsalGate from './gates/RehearsalGate.js';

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
