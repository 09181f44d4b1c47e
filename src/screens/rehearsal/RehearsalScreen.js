import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { REAL_CALL_OUTCOMES, TOUGHNESS_OPTIONS } from '../../../constants/rehearsals.js';
import AttemptList from '../../components/rehearsal/AttemptList.js';
import PreparationList from '../../components/rehearsal/PreparationList.js';
import RehearsalAvatar from '../../components/rehearsal/RehearsalAvatar.js';
import ScenarioRequestView from '../../components/scenario/ScenarioRequestView.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import ConfirmDialog from '../../components/ui/ConfirmDialog.js';
import IconButton from '../../components/ui/IconButton.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import PhraseSection from '../../components/ui/PhraseSection.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import Tag from '../../components/ui/Tag.js';
import TopBar from '../../components/ui/TopBar.js';
import { getRehearsal } from '../../domain/records/selectors.js';
import { attachScenario, getFollowUp } from '../../domain/scenario/rehearsal.js';
import { useScenarioRequest } from '../../hooks/scenario/useScenarioRequest.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { deleteRehearsal, saveRehearsal } from '../../services/rehearsals.js';
import { fetchRehearsalScenario, getAttemptScenario } from '../../services/scenarios.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { describeRehearsalDate, getRehearsalTitle } from '../../utils/rehearsalMessages.js';

function RehearsalSummary({ rehearsal, today }) {
	const styles = useScenarioStyles();
	const portraitSize = useIsCompactLayout() ? 64 : 84;
	const { outcome } = getFollowUp(rehearsal);

	return (
		<>
			<View style={styles.portraitHeader}>
				<RehearsalAvatar
					scenario={rehearsal.scenario}
					size={portraitSize}
					mood={TOUGHNESS_OPTIONS[rehearsal.toughness].mood}
				/>
				<View style={styles.portraitHeaderText}>
					<View style={layouts.wrappingRow}>
						<Tag
							label={describeRehearsalDate(rehearsal.date, today)}
							tone={rehearsal.date < today ? 'neutral' : 'danger'}
						/>
						{outcome && <Tag {...REAL_CALL_OUTCOMES[outcome]} />}
					</View>
					<AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}>
						{getRehearsalTitle(rehearsal)}
					</AppText>
				</View>
			</View>
			<AppText color="textMuted">{rehearsal.scenario?.userGoal ?? rehearsal.situation}</AppText>
		</>
	);
}

// RehearsalGate closes the screen once the record is deleted.
function DeleteButton({ rehearsalId }) {
	const recordStore = useRecordStore();
	const [isConfirming, setIsConfirming] = useState(false);

	return (
		<>
			<AppButton label="Elimina questa call" variant="dangerText" onPress={() => setIsConfirming(true)} />
			{isConfirming && (
				<ConfirmDialog
					title="Eliminare questa call?"
					message="Perderai la descrizione e la scheda. Le simulazioni che hai già fatto restano tra le tue call."
					confirmLabel="Elimina"
					isDestructive
					onConfirm={() => deleteRehearsal({ recordStore, rehearsalId })}
					onCancel={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}

function PastRehearsalView({ rehearsal, today }) {
	const navigation = useNavigation();
	const { outcome, phrases } = getFollowUp(rehearsal);
	const openFollowUp = () => navigation.navigate('RehearsalFollowUp', { rehearsalId: rehearsal.id });

	return (
		<ScrollScreen
			header={<TopBar />}
			footer={<AppButton label={outcome ? 'Aggiorna l’esito' : 'Com’è andata?'} onPress={openFollowUp} />}
		>
			<RehearsalSummary rehearsal={rehearsal} today={today} />
			<PhraseSection
				title="Quello che volevi dire"
				phrases={phrases.map(({ native, intentIt }) => ({ english: native, italian: intentIt }))}
			/>
			{rehearsal.scenario && (
				<>
					<AttemptList rehearsal={rehearsal} today={today} />
					<PreparationList rehearsal={rehearsal} today={today} />
				</>
			)}
			<DeleteButton rehearsalId={rehearsal.id} />
		</ScrollScreen>
	);
}

function UpcomingRehearsalView({ rehearsal, today }) {
	const rehearsalId = rehearsal.id;
	const navigation = useNavigation();
	const recordStore = useRecordStore();
	const isOnline = useIsOnline();
	const request = useScenarioRequest(fetchRehearsalScenario);

	async function generateScenario() {
		const scenario = await request.startRequest({ rehearsal });
		if (scenario) {
			await saveRehearsal({ recordStore, rehearsal: attachScenario(rehearsal, scenario) });
			request.clearRequest();
		}
	}

	function openBrief() {
		navigation.navigate('ScenarioBrief', {
			scenario: getAttemptScenario(recordStore, rehearsal),
			rehearsalId,
		});
	}

	if (request.status !== 'idle') {
		return (
			<ScenarioRequestView
				request={request}
				callType={rehearsal.callType}
				isRehearsal
				onRetry={generateScenario}
			/>
		);
	}

	const editButton = (
		<IconButton
			icon="create-outline"
			label="Modifica la call"
			onPress={() => navigation.navigate('RehearsalEditor', { rehearsalId })}
		/>
	);
	const primaryButton = rehearsal.scenario ? (
		<AppButton label="Fai una simulazione" icon="call" isDisabled={!isOnline} onPress={openBrief} />
	) : (
		<AppButton
			label="Crea la simulazione"
			icon="sparkles"
			isDisabled={!isOnline}
			onPress={generateScenario}
		/>
	);

	return (
		<ScrollScreen header={<TopBar trailing={editButton} />} footer={primaryButton}>
			<OfflineBanner message="Sei offline. Per le simulazioni serve la rete." />
			<RehearsalSummary rehearsal={rehearsal} today={today} />
			{rehearsal.scenario ? (
				<>
					<AttemptList rehearsal={rehearsal} today={today} />
					<PreparationList rehearsal={rehearsal} today={today} />
				</>
			) : (
				<NoticeBanner
					icon="sparkles"
					message="La descrizione è salvata. Crea la simulazione per avere anche la scheda e il riscaldamento."
				/>
			)}
			<DeleteButton rehearsalId={rehearsalId} />
		</ScrollScreen>
	);
}

export default function RehearsalScreen({ route }) {
	const rehearsal = useRecords(getRehearsal, route.params.rehearsalId);
	const today = useToday();
	const RehearsalView = rehearsal.date < today ? PastRehearsalView : UpcomingRehearsalView;

	return <RehearsalView rehearsal={rehearsal} today={today} />;
}
