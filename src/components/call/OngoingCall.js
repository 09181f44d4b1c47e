import { useEffect, useState } from 'react';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import { NAVY_SHEET_PALETTE } from '../../styles/palettes.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import CallHeader from './CallHeader.js';
import CallNotesSheet from './CallNotesSheet.js';
import CallOptionsSheet from './CallOptionsSheet.js';
import LiveCallView from './LiveCallView.js';
import LookupSheet from './LookupSheet.js';
import PausedCallView from './PausedCallView.js';

const CONFIRMATION_WITH_DEBRIEF = {
	title: 'Terminare la call?',
	message: 'Hai superato i 2 minuti: se chiudi, prepariamo il tuo debrief.',
	confirmLabel: 'Vai al debrief',
};
const CONFIRMATION_WITHOUT_DEBRIEF = {
	title: 'Terminare già la call?',
	message:
		'Per avere il debrief servono almeno 2 minuti. Se chiudi adesso, non avrai né punteggio né correzioni.',
	confirmLabel: 'Termina senza debrief',
	isDestructive: true,
};

/** A call that is live or paused, with its sheets and the confirmation before it ends. */
export default function OngoingCall({ scenario, callSession, snapshot, audioLevel }) {
	const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
	// 'options', 'notes', 'lookup' or null
	const [sheetName, setSheetName] = useState(null);
	useHardwareBack(openConfirmation);

	// An effect runs after the cleanup of a closed sheet, which stops the shared microphone and speech.
	// Releasing the hold earlier would let that cleanup stop the call's own capture or line.
	useEffect(() => {
		callSession.setHeld(sheetName !== null);
	}, [callSession, sheetName]);

	function openConfirmation() {
		// The pause keeps the reply window from expiring behind the dialog.
		callSession.pauseCall();
		setIsConfirmingEnd(true);
	}

	function continueCall() {
		setIsConfirmingEnd(false);
		callSession.resumeCall();
	}

	function requestEnd() {
		if (callSession.isDebriefAvailable()) {
			callSession.endCall();
		} else {
			openConfirmation();
		}
	}

	const sheetProps = { scenario, callSession, snapshot, onClose: () => setSheetName(null) };
	const viewProps = {
		header: (
			<CallHeader scenario={scenario} getElapsedMs={callSession.getElapsedMs} onOpenSheet={setSheetName} />
		),
		scenario,
		callSession,
		snapshot,
		onEnd: requestEnd,
		// For a repeated tap, which can reach "Termina" where another button was a moment before.
		onConfirmEnd: openConfirmation,
	};

	return (
		<>
			{snapshot.state === 'paused' ? (
				<PausedCallView {...viewProps} />
			) : (
				<LiveCallView {...viewProps} audioLevel={audioLevel} onOpenSheet={setSheetName} />
			)}
			{sheetName === 'options' && <CallOptionsSheet {...sheetProps} />}
			{sheetName === 'notes' && <CallNotesSheet {...sheetProps} />}
			<LookupSheet {...sheetProps} isOpen={sheetName === 'lookup'} />
			{isConfirmingEnd && (
				<ConfirmDialog
					{...(callSession.isDebriefAvailable() ? CONFIRMATION_WITH_DEBRIEF : CONFIRMATION_WITHOUT_DEBRIEF)}
					palette={NAVY_SHEET_PALETTE}
					cancelLabel="Continua la call"
					onConfirm={callSession.endCall}
					onCancel={continueCall}
				/>
			)}
		</>
	);
}
