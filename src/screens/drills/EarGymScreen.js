import EarSession from '../../components/drills/EarSession.js';
import AppButton from '../../components/ui/AppButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StatusMessage from '../../components/ui/StatusMessage.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import VoiceDownloadSteps from '../../components/voice/VoiceDownloadSteps.js';
import { listAccents } from '../../domain/drills/earVoices.js';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';

export default function EarGymScreen({ navigation }) {
	const voices = useInstalledVoices();
	const isCompactLayout = useIsCompactLayout();

	if (voices === null) {
		return (
			<StatusScreen
				isLoading
				icon="ear"
				title="Cerchiamo le voci"
				description="Usiamo gli accenti inglesi installati sul telefono."
				dismissLabel="Annulla"
			/>
		);
	}
	if (voices.length === 0) {
		return (
			<ScrollScreen
				header={<TopBar exitType="close" />}
				footer={<AppButton label="Non ora" variant="secondary" onPress={navigation.goBack} />}
			>
				<StatusMessage
					icon="volume-mute"
					iconSize={isCompactLayout ? 56 : 96}
					tone="warning"
					title="Serve una voce inglese"
					description="Scaricane una e torna qui: l’allenamento parte da solo."
				/>
				<VoiceDownloadSteps />
			</ScrollScreen>
		);
	}
	// A session assigns its voices when it starts, so installing an accent starts a new one.
	return <EarSession key={listAccents(voices).length} voices={voices} />;
}
