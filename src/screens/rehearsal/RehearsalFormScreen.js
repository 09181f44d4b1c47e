import { useEffect, useState } from 'react';
import CallFields from '../../components/rehearsal/CallFields.js';
import CounterpartFields from '../../components/rehearsal/CounterpartFields.js';
import ScenarioRequestView from '../../components/scenario/ScenarioRequestView.js';
import DiscardGuard from '../../components/ui/DiscardGuard.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StepBar from '../../components/ui/StepBar.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { attachScenario } from '../../domain/scenario/rehearsal.js';
import { useRehearsalForm } from '../../hooks/scenario/useRehearsalForm.js';
import { useScenarioRequest } from '../../hooks/scenario/useScenarioRequest.js';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { saveRehearsal } from '../../services/rehearsals.js';
import { fetchRehearsalScenario } from '../../services/scenarios.js';

const FORM_STEPS = [
	{ title: 'Che call ti aspetta?', Fields: CallFields, fieldNames: ['situation', 'goal'] },
	{
		title: 'Con chi parlerai?',
		Fields: CounterpartFields,
		fieldNames: ['counterpart', 'fearedObjection', 'concessions'],
	},
];

/** The params are those of useRehearsalForm. Without any, it describes a new call. */
export default function RehearsalFormScreen({ navigation, route }) {
	const recordStore = useRecordStore();
	const { storedRehearsal, editedRehearsal, hasUnsavedChanges, fieldProps, validateFields } =
		useRehearsalForm(route.params);
	const request = useScenarioRequest(fetchRehearsalScenario);
	const [stepIndex, setStepIndex] = useState(0);
	const [savedRehearsalId, setSavedRehearsalId] = useState(null);
	const { title, Fields, fieldNames } = FORM_STEPS[stepIndex];
	const isLastStep = stepIndex === FORM_STEPS.length - 1;
	const isFormVisible = request.status === 'idle';
	const hasStoredScenario = Boolean(storedRehearsal?.scenario);
	const submitLabel = hasStoredScenario ? 'Salva le modifiche' : 'Crea la simulazione';
	const showPreviousStep = isFormVisible && stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
	useHardwareBack(showPreviousStep);

	// DiscardGuard blocks the navigation until it has rendered without unsaved changes.
	useEffect(() => {
		if (savedRehearsalId !== null) {
			navigation.popTo('Rehearsal', { rehearsalId: savedRehearsalId });
		}
	}, [navigation, savedRehearsalId]);

	async function saveAndOpenRehearsal(rehearsal) {
		await saveRehearsal({ recordStore, rehearsal });
		setSavedRehearsalId(rehearsal.id);
	}

	// A new description is stored at once. An edit waits for its scenario, so that a failure keeps the stored notes.
	async function generateScenario() {
		if (!hasStoredScenario) {
			saveRehearsal({ recordStore, rehearsal: editedRehearsal });
		}
		const scenario = await request.startRequest({ rehearsal: editedRehearsal });
		if (scenario) {
			await saveAndOpenRehearsal(attachScenario(editedRehearsal, scenario));
		}
	}

	function submitStep() {
		if (!validateFields(fieldNames)) {
			return;
		}
		if (!isLastStep) {
			setStepIndex(stepIndex + 1);
		} else if (editedRehearsal.scenario === null) {
			generateScenario();
		} else {
			saveAndOpenRehearsal(editedRehearsal);
		}
	}

	return (
		<>
			{isFormVisible ? (
				<ScrollScreen
					contentKey={stepIndex}
					header={
						<StepBar stepNumber={stepIndex + 1} stepCount={FORM_STEPS.length} onExit={showPreviousStep} />
					}
					footer={
						<SubmitButton
							errors={fieldProps.errors}
							label={isLastStep ? submitLabel : 'Avanti'}
							onPress={submitStep}
						/>
					}
				>
					<ScreenTitle title={title} />
					<Fields {...fieldProps} />
				</ScrollScreen>
			) : (
				<ScenarioRequestView
					request={request}
					callType={editedRehearsal.callType}
					isRehearsal
					onRetry={generateScenario}
				/>
			)}
			<DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
		</>
	);
}
