import { useState } from 'react';
import AppButton from './AppButton.js';
import BottomSheet from './BottomSheet.js';
import IconBadge from './IconBadge.js';
import IconButton from './IconButton.js';
import ListGroup from './ListGroup.js';
import ListRow from './ListRow.js';

// iOS cannot present a modal while it dismisses another, so the form of an action opens in the menu's own sheet.
function MenuSheet({ title, actions, onClose, children }) {
	const [selectedIndex, setSelectedIndex] = useState(null);

	function selectAction(action, index) {
		if (action.renderForm) {
			setSelectedIndex(index);
		} else {
			onClose();
			action.onPress();
		}
	}

	if (selectedIndex !== null) {
		const action = actions[selectedIndex];
		return (
			<BottomSheet title={action.title} onClose={onClose}>
				{action.renderForm(onClose)}
			</BottomSheet>
		);
	}
	return (
		<BottomSheet title={title} onClose={onClose}>
			{children}
			<ListGroup>
				{actions.map((action, index) => (
					<ListRow
						key={action.title}
						leading={<IconBadge icon={action.icon} tone={action.tone} />}
						title={action.title}
						description={action.description}
						onPress={() => selectAction(action, index)}
					/>
				))}
			</ListGroup>
			<AppButton label="Annulla" variant="text" onPress={onClose} />
		</BottomSheet>
	);
}

/**
 * Opens a sheet with `title`, `children` and `actions`. An action is `{ icon, tone?, title, description }` with
 * either `onPress()` or `renderForm(closeMenu)`, whose result replaces the menu.
 */
export default function MenuButton({ label, color, style, ...sheetProps }) {
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				size={20}
				color={color}
				label={label}
				onPress={() => setIsOpen(true)}
				style={style}
			/>
			{isOpen && <MenuSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
		</>
	);
}
