import { ActivityIndicator, View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import { useProfile } from '../../hooks/useProfile.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import PortraitGroup from '../ui/PortraitGroup.js';
import RetryButton from '../ui/RetryButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import Tag from '../ui/Tag.js';
import TopBar from '../ui/TopBar.js';

const SCENARIO_TEXTS = {
	pendingTitle: 'Prepariamo il tuo scenario',
	pendingDescription: 'Una persona del tuo settore, con le sue cifre e le sue obiezioni.',
	errorTitle: 'Lo scenario non è arrivato',
};

const REHEARSAL_TEXTS = {
	pendingTitle: 'Prepariamo la simulazione',
	pendingDescription: 'Con le tue cifre, le obiezioni più probabili e le risposte da dare.',
	errorTitle: 'La simulazione non è arrivata',
};

/** Fills the screen while `request`, the result of useScenarioRequest, is not idle. Dismissing it clears the request. */
export default function ScenarioRequestView({ request, callType, isRehearsal = false, onRetry }) {
	const { error, clearRequest } = request;
	const colors = usePalette();
	const styles = useScenarioStyles();
	const { profile } = useProfile();
	const { label, icon, tone } = CALL_TYPES[callType];
	const texts = isRehearsal ? REHEARSAL_TEXTS : SCENARIO_TEXTS;
	const title = error ? texts.errorTitle : texts.pendingTitle;
	useAnnouncement(title);
	useHardwareBack(clearRequest);

	const footer = (
		<>
			{error && <RetryButton error={error} onRetry={onRetry} />}
			<AppButton label={error ? 'Non ora' : 'Annulla'} variant="text" onPress={clearRequest} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" onExit={clearRequest} />} footer={footer}>
			<View style={[styles.centeredMessage, error && layouts.grow]}>
				<PortraitGroup size={108} mood={error ? 'neutral' : 'friendly'} />
				<AppText role="heading" variant="heading" align="center">
					{title}
				</AppText>
				<AppText color="textMuted" align="center">
					{error ? describeRequestError(error) : texts.pendingDescription}
				</AppText>
				<View style={styles.centeredTags}>
					<Tag label={label} icon={icon} tone={tone} />
					<Tag label={profile.industry} icon="business" tone="neutral" />
					<Tag label={`Inglese ${profile.level}`} icon="chatbubble" tone="neutral" />
				</View>
			</View>
			{!error && (
				<>
					<ActivityIndicator aria-label="In corso" color={colors.accent} />
					<SkeletonCard />
					<SkeletonCard opacity={0.6} />
				</>
			)}
		</ScrollScreen>
	);
}
