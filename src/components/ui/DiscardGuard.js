import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog.js';

/**
 * Asks before the user leaves a screen that has unsaved changes, by a button or by a gesture. A covered screen cannot
 * show a dialog, so a navigation that would remove it, such as the Paywall's return to Home, stops at it.
 */
export default function DiscardGuard({ hasUnsavedChanges }) {
	const navigation = useNavigation();
	const route = useRoute();
	const [blockedAction, setBlockedAction] = useState(null);
	usePreventRemove(hasUnsavedChanges, ({ data }) => {
		if (navigation.isFocused()) {
			setBlockedAction(data.action);
		} else {
			navigation.popTo(route.name, route.params);
		}
	});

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
