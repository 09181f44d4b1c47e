import { hasAiConsent } from '../../domain/profile/profile.js';
import { useProfile } from '../../hooks/useProfile.js';
import AiConsentScreen from '../../screens/onboarding/AiConsentScreen.js';

export default function ConsentGate({ children }) {
	const { profile } = useProfile();

	return hasAiConsent(profile) ? children : <AiConsentScreen />;
}
