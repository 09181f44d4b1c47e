import { useState } from 'react';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import SliderCard from '../../components/ui/SliderCard.js';
import TopBar from '../../components/ui/TopBar.js';
import VoiceDownloadSteps from '../../components/voice/VoiceDownloadSteps.js';
import VoiceList from '../../components/voice/VoiceList.js';
import { SPEECH_RATE_RANGE } from '../../domain/account/profile.js';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useVoiceSample } from '../../hooks/audio/useUtterancePlayer.js';
import { useProfile } from '../../hooks/useProfile.js';
import { formatDecimal } from '../../utils/formatNumber.js';

export default function VoiceSettingsScreen() {
	const { profile, saveProfile } = useProfile();
	const voices = useInstalledVoices();
	const { playingVoiceId, playSample } = useVoiceSample();
	const [sliderValue, setSliderValue] = useState(profile.speechRate);

	function selectVoice(voiceId) {
		saveProfile({ voiceId });
		playSample({ voiceId });
	}

	function selectSpeechRate(value) {
		// The native slider reports single-precision values such as 1.2000000477.
		const speechRate = Number(value.toFixed(1));
		saveProfile({ speechRate });
		playSample({ voiceId: profile.voiceId, speed: speechRate });
	}

	return (
		<ScrollScreen header={<TopBar title="Voce e velocità" />}>
			<SliderCard
				label="Velocità"
				range={SPEECH_RATE_RANGE}
				value={sliderValue}
				formatValue={(speechRate) => `${formatDecimal(speechRate)}×`}
				onChange={setSliderValue}
				onChangeEnd={selectSpeechRate}
			/>
			<SectionTitle title="Voci sul tuo telefono" />
			<VoiceList
				voices={voices}
				selectedVoiceId={profile.voiceId}
				playingVoiceId={playingVoiceId}
				onSelect={selectVoice}
			/>
			<SectionTitle title="Aggiungi voci e accenti" />
			<VoiceDownloadSteps />
		</ScrollScreen>
	);
}
