import ConfirmDialog from '../ui/ConfirmDialog.js';

const WITH_DEBRIEF = {
	title: 'Terminare la call?',
	message: 'È durata abbastanza: se chiudi adesso, prepariamo il tuo debrief.',
	confirmLabel: 'Vai al debrief',
};
const WITHOUT_DEBRIEF = {
	title: 'Terminare già la call?',
	message:
		'Per avere il debrief servono almeno 2 minuti. Se chiudi adesso, non avrai né punteggio né correzioni.',
	confirmLabel: 'Termina senza debrief',
	isDestructive: true,
};

export default function EndCallDialog({ isDebriefAvailable, onConfirm, onCancel }) {
	return (
		<ConfirmDialog
			{...(isDebriefAvailable ? WITH_DEBRIEF : WITHOUT_DEBRIEF)}
			cancelLabel="Continua la call"
			onConfirm={onConfirm}
			onCancel={onCancel}
		/>
	);
}
