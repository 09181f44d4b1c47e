import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { useProfile } from '../../hooks/useProfile.js';
import { scenarioStyles as styles } from '../../styles/screens/scenario.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import StatusMessage from '../ui/StatusMessage.js';
import Tag from '../ui/Tag.js';
import TopBar from '../ui/TopBar.js';

const REHEARSAL_TAG = { label: 'Prova generale', icon: 'calendar', tone: 'danger' };

/** The outline of the brief, with what the scenario is generated from. A rehearsal passes no `callType`. */
export default function ScenarioLoadingView({ callType }) {
	const navigation = useNavigation();
	const { profile } = useProfile();
	const { label, icon, tone } = CALL_TYPES[callType] ?? REHEARSAL_TAG;

	return (
		<ScrollScreen
			header={<TopBar exitType="close" />}
			footer={<AppButton label="Annulla" variant="text" onPress={navigation.goBack} />}
		>
			<View>
				<StatusMessage
					isLoading
					title="Prepariamo il tuo scenario"
					description="Un interlocutore del tuo settore, con le sue cifre e le sue obiezioni."
				/>
				<View style={styles.tags}>
					<Tag label={label} icon={icon} tone={tone} />
					<Tag label={profile.industry} icon="business" tone="neutral" />
					<Tag label={`Inglese ${profile.level}`} icon="chatbubble" tone="neutral" />
				</View>
			</View>
			<SkeletonCard />
			<SkeletonCard opacity={0.6} />
		</ScrollScreen>
	);
}
