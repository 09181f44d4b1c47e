import { useState } from 'react';
import { View } from 'react-native';
import { CALL_TYPE_IDS, CALL_TYPES } from '../../../constants/callTypes.js';
import { MAX_DIFFICULTY } from '../../../constants/difficulty.js';
import DifficultyMeter from '../../components/metrics/DifficultyMeter.js';
import RehearsalRows from '../../components/rehearsal/RehearsalRows.js';
import ScenarioRequestView from '../../components/scenario/ScenarioRequestView.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import IconBadge from '../../components/ui/IconBadge.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import SelectableCard from '../../components/ui/SelectableCard.js';
import TopBar from '../../components/ui/TopBar.js';
import { getDifficulty } from '../../domain/debrief/difficulty.js';
import { listCalls, listDifficulties, listRehearsals } from '../../domain/records/selectors.js';
import { getUpcomingRehearsals } from '../../domain/scenario/rehearsal.js';
import { getSuggestedCallType } from '../../domain/scenario/suggestedCall.js';
import { useScenarioRequest } from '../../hooks/scenario/useScenarioRequest.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { fetchScenario } from '../../services/scenarios.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';

function CallTypeTile({ callType, difficulty, isSelected, onPress }) {
	const styles = useScenarioStyles();
	const { label, description, icon, tone } = CALL_TYPES[callType];

	return (
		<SelectableCard isSelected={isSelected} onPress={onPress} style={styles.callTypeTile}>
			<IconBadge icon={icon} tone={tone} isFilled={isSelected} />
			<View>
				<AppText variant="bodyStrong">{label}</AppText>
				<AppText variant="secondary" color="textMuted">
					{description}
				</AppText>
			</View>
			<View style={styles.callTypeDifficulty}>
				<AppText variant="caption" color="textMuted">
					Livello {difficulty} su {MAX_DIFFICULTY}
				</AppText>
				<DifficultyMeter difficulty={difficulty} tone={tone} />
			</View>
		</SelectableCard>
	);
}

export default function ScenarioPickerScreen({ navigation }) {
	const { profile } = useProfile();
	const callRecords = useRecords(listCalls);
	const difficulties = useRecords(listDifficulties);
	const rehearsals = useRecords(listRehearsals);
	const today = useToday();
	const isOnline = useIsOnline();
	const request = useScenarioRequest(fetchScenario);
	const [selectedType, setSelectedType] = useState(() =>
		getSuggestedCallType(profile.focusTypes, callRecords)
	);

	async function generateScenario() {
		const scenario = await request.startRequest({ callType: selectedType });
		if (scenario) {
			navigation.navigate('ScenarioBrief', { scenario });
		}
	}

	if (request.status !== 'idle') {
		return <ScenarioRequestView request={request} callType={selectedType} onRetry={generateScenario} />;
	}
	return (
		<ScrollScreen
			header={<TopBar />}
			footer={
				<AppButton label="Genera per me" icon="sparkles" isDisabled={!isOnline} onPress={generateScenario} />
			}
		>
			<ScreenTitle title="Che call vuoi fare?" />
			<OfflineBanner />
			<RehearsalRows rehearsals={getUpcomingRehearsals(rehearsals, today)} hasOffer today={today} />
			<SectionTitle title="Oppure scegli che cosa allenare" />
			<EqualColumns role="radiogroup">
				{CALL_TYPE_IDS.map((callType) => (
					<CallTypeTile
						key={callType}
						callType={callType}
						difficulty={getDifficulty({ difficulties, callType, profile }).level}
						isSelected={callType === selectedType}
						onPress={() => setSelectedType(callType)}
					/>
				))}
			</EqualColumns>
		</ScrollScreen>
	);
}
