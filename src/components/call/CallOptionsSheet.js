import { useProfile } from '../../hooks/useProfile.js';
import ListGroup from '../ui/ListGroup.js';
import ToggleRow from '../ui/ToggleRow.js';
import CallSheet from './CallSheet.js';

export default function CallOptionsSheet({ callSession, snapshot, onClose }) {
	const { profile, saveProfile } = useProfile();

	return (
		<CallSheet title="Opzioni della call" snapshot={snapshot} onClose={onClose}>
			<ListGroup>
				<ToggleRow
					title="Sottotitoli"
					description="Leggi quello che ti dicono e quello che abbiamo sentito da te."
					isOn={profile.areCaptionsEnabled}
					onChange={(areCaptionsEnabled) => saveProfile({ areCaptionsEnabled })}
				/>
				<ToggleRow
					title="Turni manuali"
					description="Tocca «Parla» per iniziare, poi «Ho finito». Utile in open space o con un lettore di schermo."
					isOn={snapshot.turnMode === 'manual'}
					onChange={(isManual) => callSession.setTurnMode(isManual ? 'manual' : 'automatic')}
				/>
			</ListGroup>
		</CallSheet>
	);
}
