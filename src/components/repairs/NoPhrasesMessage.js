import StartCallButton from '../scenario/StartCallButton.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import ScreenTitle from '../ui/ScreenTitle.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import StatusMessage from '../ui/StatusMessage.js';

export default function NoPhrasesMessage() {
	return (
		<ScrollScreen footer={<StartCallButton />}>
			<ScreenTitle title="Ripassi" />
			<OfflineBanner />
			<StatusMessage
				icon="repeat"
				title="Ancora nessuna frase"
				description="Fai una call: gli errori che salvi dal debrief tornano qui, da ridire a voce finché non ti vengono naturali."
			/>
		</ScrollScreen>
	);
}
