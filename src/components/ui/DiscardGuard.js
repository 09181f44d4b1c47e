import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog.js';

/** Asks before the user leaves a screen that has unsaved changes, by a button or by a gesture. */
export default function DiscardGuard({ hasUnsavedChanges }) {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState(null);
	usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

	function discardChanges() {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	}

	if (!blockedAction) {
		return null;
	}
	return (
		<ConfirmDialog
			title="Uscire senza salvare?"
			message="Le modifiche che hai fatto qui andranno perse."
			confirmLabel="Esci senza salvare"
			cancelLabel="Resta qui"
			isDestructive
			onConfirm={discardChanges}
			onCancel={() => setBlockedAction(null)}
		/>
	);
}
