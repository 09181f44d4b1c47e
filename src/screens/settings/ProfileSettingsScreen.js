import DailyGoalField from '../../components/profile/DailyGoalField.js';
import FocusTypesField from '../../components/profile/FocusTypesField.js';
import JobFields from '../../components/profile/JobFields.js';
import LevelField from '../../components/profile/LevelField.js';
import DiscardGuard from '../../components/ui/DiscardGuard.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import TopBar from '../../components/ui/TopBar.js';
import { parseProfileForm } from '../../domain/account/profile.js';
import { useProfileForm } from '../../hooks/settings/useProfileForm.js';
import { useProfile } from '../../hooks/useProfile.js';

function serializeForm(form) {
	return JSON.stringify({ ...parseProfileForm(form), focusTypes: [...form.focusTypes].sort() });
}

export default function ProfileSettingsScreen({ navigation }) {
	const { profile, saveProfile } = useProfile();
	const { form, fieldProps, validateFields } = useProfileForm();
	const hasUnsavedChanges = serializeForm(form) !== serializeForm(profile);

	async function submitForm() {
		if (validateFields()) {
			await saveProfile(parseProfileForm(form));
			navigation.goBack();
		}
	}

	const footer = (
		<SubmitButton
			label="Salva"
			errors={fieldProps.errors}
			isDisabled={!hasUnsavedChanges}
			onPress={submitForm}
		/>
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
