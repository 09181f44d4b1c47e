import { useCallHold } from '../../hooks/call/useCallSession.js';
import { useProfile } from '../../hooks/useProfile.js';
import { NAVY_SHEET_PALETTE } from '../../styles/palettes.js';
import AppButton from '../ui/AppButton.js';
import BottomSheet from '../ui/BottomSheet.js';
import ListGroup from '../ui/ListGroup.js';
import ToggleRow from '../ui/ToggleRow.js';

export default function CallOptionsSheet({ callSession, turnMode, onClose }) {
	const { profile, saveProfile } = useProfile();
	useCallHold(callSession);

	return (
		<BottomSheet title="Opzioni della call" palette={NAVY_SHEET_PALETTE} onClose={onClose}>
			<ListGroup>
				<ToggleRow
					title="Sottotitoli"
					description="Leggi quello che ti dicono e quello che abbiamo sentito da te."
					isOn={profile.areCaptionsEnabled}
					onChange={(areCaptionsEnabled) => saveProfile({ areCaptionsEnabled })}
				/>
				<ToggleRow
					title="Turni manuali"
					description="Tocchi Parla per iniziare e Ho finito per chiudere. Utile in open space o con un lettore di schermo."
					isOn={turnMode === 'manual'}
					onChange={(isManual) => callSession.setTurnMode(isManual ? 'manual' : 'automatic')}
				/>
			</ListGroup>
			<AppButton label="Torna alla call" onPress={onClose} />
		</BottomSheet>
	);
}
