import { useState } from 'react';
import CallTypeField from '../../components/rehearsal/CallTypeField.js';
import DayField from '../../components/rehearsal/DayField.js';
import ConfirmDialog from '../../components/ui/ConfirmDialog.js';
import DiscardGuard from '../../components/ui/DiscardGuard.js';
import IconButton from '../../components/ui/IconButton.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import TextField from '../../components/ui/TextField.js';
import TopBar from '../../components/ui/TopBar.js';
import { useRehearsalForm } from '../../hooks/scenario/useRehearsalForm.js';
import { useToday } from '../../hooks/useClockValue.js';

export default function RehearsalFormScreen({ navigation, route }) {
	const today = useToday();
	const { form, errors, hasUnsavedChanges, setDate, setFields, saveRehearsal, deleteRehearsal } =
		useRehearsalForm({ ...route.params, today });
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
	const isEditing = Boolean(route.params.rehearsalId);

	async function submitForm() {
		if (await saveRehearsal()) {
			navigation.replace('ScenarioBrief', { rehearsalId: form.id });
		}
	}

	async function confirmDeletion() {
		setIsConfirmingDeletion(false);
		await deleteRehearsal();
		navigation.goBack();
	}

	const deleteButton = isEditing && (
		<IconButton
			icon="trash-outline"
			size={22}
			color="danger"
			label="Elimina la prova"
			onPress={() => setIsConfirmingDeletion(true)}
		/>
	);

	return (
		<ScrollScreen
			header={<TopBar trailing={deleteButton} />}
			footer={
				<SubmitButton
					errors={errors}
					label={isEditing ? 'Aggiorna la prova' : 'Crea la prova'}
					icon="sparkles"
					onPress={submitForm}
				/>
			}
		>
			<ScreenTitle title="Prepara una call vera" />
			<DayField today={today} value={form.date} onChange={setDate} />
			<CallTypeField value={form.callType} onChange={(callType) => setFields({ callType })} />
			<TextField
				label="Con chi parli, e di che cosa?"
				placeholder="Es. Il buyer di un cliente storico. Rinnovo da 48.000 €, vuole il 20% di sconto."
				multiline
				value={form.situation}
				errorMessage={errors.situation}
				onChangeText={(situation) => setFields({ situation })}
			/>
			<TextField
				label="Che cosa vuoi ottenere?"
				placeholder="Es. Sconto entro l’8%"
				value={form.goal}
				errorMessage={errors.goal}
				onChangeText={(goal) => setFields({ goal })}
			/>
			<TextField
				label="Che cosa temi di sentirti dire?"
				placeholder="Facoltativo"
				value={form.fearedObjection}
				errorMessage={errors.fearedObjection}
				onChangeText={(fearedObjection) => setFields({ fearedObjection })}
			/>
			<NoticeBanner icon="lock-closed" message="Non servono i nomi veri di persone o aziende." />
			<DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
			{isConfirmingDeletion && (
				<ConfirmDialog
					title="Eliminare la prova generale?"
					message="Sparisce dalla Home. Le call che hai già fatto restano."
					confirmLabel="Elimina"
					isDestructive
					onConfirm={confirmDeletion}
					onCancel={() => setIsConfirmingDeletion(false)}
				/>
			)}
		</ScrollScreen>
	);
}
