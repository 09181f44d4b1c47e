import { getAccent } from '../../../constants/accents.js';
import DrillFrame from '../../components/drills/DrillFrame.js';
import DrillHero from '../../components/drills/DrillHero.js';
import EarItem from '../../components/drills/EarItem.js';
import AppButton from '../../components/ui/AppButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import VoiceDownloadSteps from '../../components/voice/VoiceDownloadSteps.js';
import { useServices } from '../../context/ServicesContext.js';
import { buildEarQuestions } from '../../domain/drills/earQuestions.js';
import { listAccents } from '../../domain/drills/earVoices.js';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useDrillSession } from '../../hooks/drills/useDrillSession.js';
import { formatCount } from '../../utils/formatNumber.js';

function describeQuestion({ sentence, spokenText, voice, speed }) {
	return {
		english: sentence,
		italian: getAccent(voice.language).accentLabel,
		utterance: { text: spokenText, voiceId: voice.id, speed },
	};
}

function describeAccents({ items }) {
	return formatCount(listAccents(items.map((question) => question.voice)).length, 'accento', 'accenti');
}

function EarDrill({ voices }) {
	const { random } = useServices();
	const drill = useDrillSession('ear', (items) =>
		buildEarQuestions({ items, voices, random: random.createNumber })
	);

	return (
		<DrillFrame drill={drill} describeDrill={describeAccents} describeItem={describeQuestion}>
			<EarItem drill={drill} voices={voices} />
		</DrillFrame>
	);
}

export default function EarGymScreen({ navigation }) {
	const voices = useInstalledVoices();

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
				<DrillHero
					portrait={{ mood: 'neutral', gesture: 'handPhone' }}
					tone="warning"
					title="Serve una voce inglese"
					subtitle="Scaricane una e torna qui: l’allenamento parte da solo."
				/>
				<VoiceDownloadSteps />
			</ScrollScreen>
		);
	}
	// A session assigns its voices when it starts, so installing an accent starts a new one.
	return <EarDrill key={listAccents(voices).length} voices={voices} />;
}
