import { useState } from 'react';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import TopBar from '../../components/ui/TopBar.js';
import VoiceDownloadSteps from '../../components/voice/VoiceDownloadSteps.js';
import VoiceList from '../../components/voice/VoiceList.js';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useVoiceSample } from '../../hooks/audio/useUtterancePlayer.js';
import { useProfile } from '../../hooks/useProfile.js';

export default function VoiceSetupScreen({ navigation }) {
	const { saveProfile } = useProfile();
	const voices = useInstalledVoices();
	const { playingVoiceId, playSample } = useVoiceSample();
	const [chosenVoiceId, setChosenVoiceId] = useState(null);
	const selectedVoice = voices?.find((voice) => voice.id === chosenVoiceId) ?? voices?.[0];
	const hasPremiumVoice = voices?.some((voice) => voice.quality === 'premium');

	function selectVoice(voiceId) {
		setChosenVoiceId(voiceId);
		playSample({ voiceId });
	}

	function finishSetup(voiceId) {
		saveProfile({ voiceId });
		navigation.reset({ routes: [{ name: 'Tabs' }] });
	}

	return (
		<ScrollScreen
			header={
				<TopBar trailing={<AppButton label="Salta" variant="text" onPress={() => finishSetup(null)} />} />
			}
			footer={
				<AppButton
					label="Usa questa voce"
					isDisabled={!selectedVoice}
					onPress={() => finishSetup(selectedVoice.id)}
				/>
			}
		>
			<ScreenTitle title="Dai una voce vera al tuo interlocutore" />
			{hasPremiumVoice && (
				<AppText color="textMuted">
					Hai già una voce Premium: non devi scaricare nulla. Tocca una voce per ascoltarla.
				</AppText>
			)}
			{voices && !hasPremiumVoice && <VoiceDownloadSteps />}
			<SectionTitle title="Voci sul tuo telefono" />
			<VoiceList
				voices={voices}
				selectedVoiceId={selectedVoice?.id}
				playingVoiceId={playingVoiceId}
				onSelect={selectVoice}
			/>
		</ScrollScreen>
	);
}
