import { useState } from 'react';
import { MIN_DEBRIEF_DURATION_MS } from '../../domain/call/callRules.js';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import CallHeader from './CallHeader.js';
import CallOptionsSheet from './CallOptionsSheet.js';
import EndCallDialog from './EndCallDialog.js';
import LiveCallView from './LiveCallView.js';
import PausedCallView from './PausedCallView.js';

/** A call that is live or paused, with its options and the confirmation before it ends. */
export default function OngoingCall({ scenario, callSession, snapshot, audioLevel }) {
	const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
	const [areOptionsOpen, setAreOptionsOpen] = useState(false);
	useHardwareBack(openConfirmation);

	function isDebriefAvailable() {
		return callSession.getElapsedMs() >= MIN_DEBRIEF_DURATION_MS;
	}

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
		if (isDebriefAvailable()) {
			callSession.endCall();
		} else {
			openConfirmation();
		}
	}

	const viewProps = {
		header: (
			<CallHeader
				scenario={scenario}
				getElapsedMs={callSession.getElapsedMs}
				onOpenOptions={() => setAreOptionsOpen(true)}
			/>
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
				<PausedCallView {...viewProps} isDebriefAvailable={isDebriefAvailable()} />
			) : (
				<LiveCallView {...viewProps} audioLevel={audioLevel} />
			)}
			{areOptionsOpen && (
				<CallOptionsSheet
					callSession={callSession}
					turnMode={snapshot.turnMode}
					onClose={() => setAreOptionsOpen(false)}
				/>
			)}
			{isConfirmingEnd && (
				<EndCallDialog
					isDebriefAvailable={isDebriefAvailable()}
					onConfirm={callSession.endCall}
					onCancel={continueCall}
				/>
			)}
		</>
	);
}
