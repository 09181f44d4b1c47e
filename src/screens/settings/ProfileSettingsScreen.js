import DailyGoalField from '../../components/profile/DailyGoalField.js';
import FocusTypesField from '../../components/profile/FocusTypesField.js';
import JobFields from '../../components/profile/JobFields.js';
import LevelField from '../../components/profile/LevelField.js';
import AppButton from '../../components/ui/AppButton.js';
import DiscardGuard from '../../components/ui/DiscardGuard.js';
import FieldError from '../../components/ui/FieldError.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import TopBar from '../../components/ui/TopBar.js';
import { parseProfileForm } from '../../domain/account/profile.js';
import { useProfileForm } from '../../hooks/settings/useProfileForm.js';
import { useProfile } from '../../hooks/useProfile.js';
import { formatList } from '../../utils/formatText.js';

const FIELD_LABELS = {
	industry: 'il settore',
	role: 'il ruolo',
	offering: 'che cosa vendi',
	focusTypes: 'le call da allenare',
};

function serializeForm(form) {
	return JSON.stringify({ ...parseProfileForm(form), focusTypes: [...form.focusTypes].sort() });
}

export default function ProfileSettingsScreen({ navigation }) {
	const { profile, saveProfile } = useProfile();
	const { form, fieldProps, validateFields } = useProfileForm();
	const hasUnsavedChanges = serializeForm(form) !== serializeForm(profile);
	const invalidFieldLabels = Object.keys(FIELD_LABELS)
		.filter((fieldName) => fieldProps.errors[fieldName])
		.map((fieldName) => FIELD_LABELS[fieldName]);

	async function submitForm() {
		if (validateFields()) {
			await saveProfile(parseProfileForm(form));
			navigation.goBack();
		}
	}

	// An invalid field can be scrolled out of view, so the footer names it too.
	const footer = (
		<>
			{invalidFieldLabels.length > 0 && (
				<FieldError message={`Controlla ${formatList(invalidFieldLabels)}.`} />
			)}
			<AppButton label="Salva" isDisabled={!hasUnsavedChanges} onPress={submitForm} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar title="Il tuo profilo" />} footer={footer}>
			<JobFields {...fieldProps} />
			<SectionTitle title="Livello di inglese" />
			<LevelField {...fieldProps} />
			<SectionTitle title="Call da allenare" />
			<FocusTypesField {...fieldProps} />
			<SectionTitle title="Minuti al giorno" />
			<DailyGoalField {...fieldProps} />
			<DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
		</ScrollScreen>
	);
}
