import { useProfile } from '../../hooks/useProfile.js';
import Redirect from './Redirect.js';

export default function ProfileGate({ children }) {
	const { profile } = useProfile();

	return profile ? children : <Redirect routeName="Onboarding" />;
}
