import { View } from 'react-native';
import { TOUGHNESS_OPTIONS } from '../../../constants/rehearsals.js';
import CounterpartSummary from '../../components/scenario/CounterpartSummary.js';
import ScenarioConditions from '../../components/scenario/ScenarioConditions.js';
import ScenarioMenu from '../../components/scenario/ScenarioMenu.js';
import ScenarioRequestView from '../../components/scenario/ScenarioRequestView.js';
import ScenarioTerms from '../../components/scenario/ScenarioTerms.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import PhraseSection from '../../components/ui/PhraseSection.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { getRehearsal } from '../../domain/records/selectors.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useScenarioRequest } from '../../hooks/scenario/useScenarioRequest.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { fetchScenario } from '../../services/scenarios.js';
import { layouts } from '../../styles/layouts.js';

const HEADSET_NOTICE = 'Il microfono delle cuffie Bluetooth non viene usato: tieni il telefono vicino a te.';

/** The params are `{ scenario, rehearsalId? }`. `skippedTitles` collects the scenarios that the user has replaced. */
export default function ScenarioBriefScreen({ navigation, route }) {
	const { scenario, rehearsalId, skippedTitles = [] } = route.params;
	const { profile, saveProfile } = useProfile();
	const rehearsal = useRecords(getRehearsal, rehearsalId);
	const isOnline = useIsOnline();
	const request = useScenarioRequest(fetchScenario);

	async function replaceScenario() {
		const nextSkippedTitles = [...skippedTitles, scenario.title];
		const nextScenario = await request.startRequest({
			callType: scenario.callType,
			skippedTitles: nextSkippedTitles,
		});
		if (nextScenario) {
			navigation.setParams({ scenario: nextScenario, skippedTitles: nextSkippedTitles });
			request.clearRequest();
		}
	}

	function openCall() {
		navigation.navigate('Call', { scenario });
		if (!profile.hasSeenHeadsetNotice) {
			saveProfile({ hasSeenHeadsetNotice: true });
		}
	}

	if (request.status !== 'idle') {
		return <ScenarioRequestView request={request} callType={scenario.callType} onRetry={replaceScenario} />;
	}

	const header = (
		<TopBar
			title={rehearsal ? 'La tua simulazione' : 'Il tuo scenario'}
			trailing={
				<ScenarioMenu scenario={scenario} onReplace={isOnline && !rehearsal ? replaceScenario : null} />
			}
		/>
	);
	const callButton = (
		<AppButton
			label={`Chiama ${getCounterpartFirstName(scenario)}`}
			icon="call"
			isDisabled={!isOnline}
			onPress={openCall}
		/>
	);

	return (
		<ScrollScreen header={header} footer={callButton}>
			<OfflineBanner />
			<CounterpartSummary scenario={scenario} mood={TOUGHNESS_OPTIONS[rehearsal?.toughness]?.mood} />
			<View style={layouts.textStack}>
				<AppText variant="heading" aria-label={`Il tuo obiettivo: ${scenario.userGoal}`}>
					{scenario.userGoal}
				</AppText>
				<AppText variant="secondary" color="textMuted">
					{scenario.situationIt}
				</AppText>
			</View>
			{!profile.hasSeenHeadsetNotice && <NoticeBanner icon="headset" message={HEADSET_NOTICE} />}
			<ScenarioTerms terms={scenario.terms} />
			<PhraseSection title="Frasi da avere pronte" phrases={scenario.keyPhrases} />
			<PhraseSection
				title="Dai tuoi ripassi: prova a usarle"
				phrases={scenario.practicePhrases.map((english) => ({ english }))}
			/>
			<ScenarioConditions scenario={scenario} />
		</ScrollScreen>
	);
}
