import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import StatusMessage from '../ui/StatusMessage.js';
import QuickReplyPrompt from './QuickReplyPrompt.js';

const PHASE_MESSAGES = {
	cancelled: {
		icon: 'pause',
		title: 'In pausa',
		description: 'Non conta come errore: ripartiamo dalla stessa battuta.',
	},
	voiceFailed: {
		icon: 'volume-mute',
		tone: 'warning',
		title: 'Manca l’audio',
		description: 'Non conta come errore. Riprova, oppure leggi la battuta qui sotto e rispondi.',
	},
	microphoneFailed: {
		icon: 'mic-off',
		tone: 'danger',
		title: 'Il microfono non risponde',
		description: 'Non conta come errore. Chiudi le app che lo usano e riprova.',
	},
};

/** The ways to continue an `attempt` of useQuickReplyAttempt that ended without a reply. */
export default function QuickReplyInterruption({ prompt, attempt, onSelfCheck }) {
	const { phase, captureReply, restartAttempt } = attempt;
	const iconSize = useIsCompactLayout() ? 56 : 96;
	const footer = (
		<>
			<AppButton label={phase === 'cancelled' ? 'Riprendi' : 'Riprova'} onPress={restartAttempt} />
			{phase === 'voiceFailed' && (
				<AppButton label="Rispondi senza audio" variant="text" onPress={captureReply} />
			)}
			{phase === 'microphoneFailed' && (
				<AppButton label="Continua senza microfono" variant="text" onPress={onSelfCheck} />
			)}
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<StatusMessage {...PHASE_MESSAGES[phase]} iconSize={iconSize} />
			{phase !== 'cancelled' && <QuickReplyPrompt prompt={prompt} />}
		</ScrollScreen>
	);
}
