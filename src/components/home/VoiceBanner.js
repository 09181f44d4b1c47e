import { useNavigation } from '@react-navigation/native';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useProfile } from '../../hooks/useProfile.js';
import NoticeBanner from '../ui/NoticeBanner.js';

export default function VoiceBanner() {
	const navigation = useNavigation();
	const { profile } = useProfile();
	const voices = useInstalledVoices();

	if (!profile || voices === null || voices.some((voice) => voice.id === profile.voiceId)) {
		return null;
	}
	return (
		<NoticeBanner
			icon="volume-high"
			tone="warning"
			message={profile.voiceId ? 'La voce scelta non è più installata' : 'Scegli una voce più naturale'}
			onPress={() => navigation.navigate('VoiceSettings')}
		/>
	);
}
