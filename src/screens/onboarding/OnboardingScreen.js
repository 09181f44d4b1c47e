import { useState } from 'react';
import ConsentNotice from '../../components/profile/ConsentNotice.js';
import DailyGoalField from '../../components/profile/DailyGoalField.js';
import FocusTypesField from '../../components/profile/FocusTypesField.js';
import JobFields from '../../components/profile/JobFields.js';
import LevelField from '../../components/profile/LevelField.js';
import AppButton from '../../components/ui/AppButton.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StepBar from '../../components/ui/StepBar.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { AI_CONSENT_VERSION, parseProfileForm } from '../../domain/account/profile.js';
import { useProfileForm } from '../../hooks/settings/useProfileForm.js';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useAccountStyles } from '../../styles/screens/account.js';

const FORM_STEPS = [
	{
		title: 'Di che cosa ti occupi?',
		subtitle: 'Le tue call parleranno del tuo lavoro.',
		Fields: JobFields,
		validatedFieldNames: ['industry', 'role', 'offering'],
	},
	{
		title: 'Come te la cavi al telefono in inglese?',
		subtitle: 'Partiamo da qui. La difficoltà cresce con te.',
		Fields: LevelField,
		validatedFieldNames: [],
	},
	{
		title: 'Quali call vuoi allenare?',
		subtitle: 'Te le proponiamo a turno. Le altre restano disponibili.',
		Fields: FocusTypesField,
		validatedFieldNames: ['focusTypes'],
	},
	{
		title: 'Quanto tempo hai ogni giorno?',
		subtitle: 'Pochi minuti al giorno rendono più di un’ora nel fine settimana.',
		Fields: DailyGoalField,
		validatedFieldNames: [],
	},
];

// The consent step follows the form steps.
const STEP_COUNT = FORM_STEPS.length + 1;

export default function OnboardingScreen({ navigation }) {
	const styles = useAccountStyles();
	const { microphone } = useServices();
	const { account } = useAccountSession();
	const { saveProfile } = useProfile();
	const { form, fieldProps, validateFields } = useProfileForm();
	const [stepIndex, setStepIndex] = useState(0);
	const formStep = FORM_STEPS[stepIndex];
	const isFirstStep = stepIndex === 0;
	const showPreviousStep = isFirstStep ? undefined : () => setStepIndex(stepIndex - 1);
	useHardwareBack(showPreviousStep);

	function showNextStep() {
		if (validateFields(formStep.validatedFieldNames)) {
			setStepIndex(stepIndex + 1);
		}
	}

	async function finishOnboarding({ hasConsented }) {
		await saveProfile({
			...parseProfileForm(form),
			aiConsentVersion: hasConsented ? AI_CONSENT_VERSION : null,
		});
		if (hasConsented) {
			await microphone.requestPermission();
		}
		navigation.navigate('VoiceSetup');
	}

	const recoveryButton = (
		<AppButton
			label="Ho già un account"
			variant="text"
			onPress={() => navigation.navigate('RecoverySignIn')}
			style={styles.headerButton}
		/>
	);
	const header = (
		<StepBar
			stepNumber={stepIndex + 1}
			stepCount={STEP_COUNT}
			onExit={showPreviousStep}
			{...(isFirstStep && { trailing: recoveryButton })}
		/>
	);

	if (formStep) {
		return (
			<ScrollScreen
				contentKey={stepIndex}
				header={header}
				footer={<SubmitButton errors={fieldProps.errors} label="Avanti" onPress={showNextStep} />}
			>
				{isFirstStep && account.wasBackupEmpty && (
					<NoticeBanner
						icon="cloud-offline"
						tone="warning"
						message="Abbiamo riaperto l’account, ma non ha un backup da recuperare. Ripartiamo dal profilo."
					/>
				)}
				<ScreenTitle title={formStep.title} subtitle={formStep.subtitle} />
				<formStep.Fields {...fieldProps} />
			</ScrollScreen>
		);
	}

	const consentButtons = (
		<>
			<AppButton
				label="Accetto, attiva il microfono"
				onPress={() => finishOnboarding({ hasConsented: true })}
			/>
			<AppButton label="Non ora" variant="text" onPress={() => finishOnboarding({ hasConsented: false })} />
		</>
	);
	return (
		<ScrollScreen contentKey={stepIndex} header={header} footer={consentButtons}>
			<ConsentNotice />
		</ScrollScreen>
	);
}
