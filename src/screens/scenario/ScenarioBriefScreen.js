import ReportButton from '../../components/report/ReportButton.js';
import CounterpartSummary from '../../components/scenario/CounterpartSummary.js';
import ScenarioConditions from '../../components/scenario/ScenarioConditions.js';
import ScenarioGoalCard from '../../components/scenario/ScenarioGoalCard.js';
import ScenarioLoadingView from '../../components/scenario/ScenarioLoadingView.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import PhraseSection from '../../components/ui/PhraseSection.js';
import RetryButton from '../../components/ui/RetryButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useScenario } from '../../hooks/scenario/useScenario.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeRequestError } from '../../utils/errorMessages.js';

function getReportedText({ title, userGoal, situationIt, counterpartName, company, keyPhrases }) {
	return [
		title,
		userGoal,
		situationIt,
		counterpartName,
		company,
		...keyPhrases.map((phrase) => phrase.english),
	].join(' · ');
}

export default function ScenarioBriefScreen({ navigation, route }) {
	const { scenario, isLoading, error, retryRequest, skipScenario } = useScenario(route.params);
	const isOnline = useIsOnline();
	const isRehearsal = Boolean(route.params.rehearsalId);

	if (isLoading) {
		return <ScenarioLoadingView callType={route.params.callType} />;
	}
	if (error) {
		return (
			<StatusScreen
				icon="alert-circle"
				tone="warning"
				title="Lo scenario non è arrivato"
				description={describeRequestError(error)}
				action={<RetryButton error={error} onRetry={retryRequest} />}
			/>
		);
	}

	const header = (
		<TopBar
			title={isRehearsal ? 'Prova generale' : 'Il tuo scenario'}
			trailing={
				<ReportButton
					label="Segnala questo scenario"
					contentType="scenario"
					content={getReportedText(scenario)}
				/>
			}
		/>
	);
	const footer = (
		<>
			<AppButton
				label={`Chiama ${getCounterpartFirstName(scenario)}`}
				icon="call"
				isDisabled={!isOnline}
				onPress={() => navigation.navigate('Call', { scenario })}
			/>
			{isRehearsal ? (
				<AppButton label="Più tardi" variant="text" onPress={navigation.popToTop} />
			) : (
				<AppButton
					label="Genera un altro scenario"
					variant="text"
					isDisabled={!isOnline}
					onPress={skipScenario}
				/>
			)}
		</>
	);

	return (
		<ScrollScreen header={header} footer={footer}>
			<OfflineBanner />
			<CounterpartSummary scenario={scenario} />
			<ScenarioGoalCard scenario={scenario} />
			<PhraseSection title="Frasi da avere pronte" phrases={scenario.keyPhrases} />
			<ScenarioConditions scenario={scenario} />
			<PhraseSection
				title="Dai tuoi ripassi: prova a usarle"
				phrases={scenario.practicePhrases.map((english) => ({ english }))}
			/>
			<AppText variant="secondary" color="textMuted" align="center">
				Servono almeno 2 minuti per avere il debrief.
			</AppText>
		</ScrollScreen>
	);
}
