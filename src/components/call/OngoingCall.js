import { useState } from 'react';
import { MIN_DEBRIEF_DURATION_MS } from '../../domain/call/callRules.js';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import EndCallDialog from './EndCallDialog.js';
import LiveCallView from './LiveCallView.js';
import PausedCallView from './PausedCallView.js';

/** A call that is live or paused, with the confirmation before it ends. */
export default function OngoingCall({ scenario, session, snapshot, level }) {
	const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
	useHardwareBack(openConfirmation);

	function isDebriefAvailable() {
		return session.getElapsedMs() >= MIN_DEBRIEF_DURATION_MS;
	}

	function openConfirmation() {
		// The pause keeps the reply window from expiring behind the dialog.
		session.pauseCall();
		setIsConfirmingEnd(true);
	}

	function continueCall() {
		setIsConfirmingEnd(false);
		session.resumeCall();
	}

	function requestEnd() {
		if (isDebriefAvailable()) {
			session.endCall();
		} else {
			openConfirmation();
		}
	}

	return (
		<>
			{snapshot.state === 'paused' ? (
				<PausedCallView
					scenario={scenario}
					session={session}
					pause={snapshot.pause}
					isDebriefAvailable={isDebriefAvailable()}
					onEnd={requestEnd}
				/>
			) : (
				<LiveCallView
					scenario={scenario}
					session={session}
					snapshot={snapshot}
					level={level}
					onEnd={requestEnd}
				/>
			)}
			{isConfirmingEnd && (
				<EndCallDialog
					isDebriefAvailable={isDebriefAvailable()}
					onConfirm={session.endCall}
					onCancel={continueCall}
				/>
			)}
		</>
	);
}
