import { RECOVERY_CODE_LENGTH } from '../domain/account/recoveryCode.js';
import { describeRequestError } from './errorMessages.js';
import { formatCount } from './formatNumber.js';

export const SESSION_WRITE_ERROR_MESSAGE = 'Operazione non riuscita. Libera spazio sul telefono e riprova.';

const TASK_PROGRESS_MESSAGES = {
	restoreBackup: {
		icon: 'cloud-download',
		title: 'Recuperiamo i tuoi dati',
		description: 'Profilo, call, ripassi e progressi stanno tornando su questo telefono.',
	},
	deleteServerData: {
		icon: 'trash',
		title: 'Eliminiamo i tuoi dati',
		description: 'Prima dai nostri server, poi da questo telefono.',
	},
	eraseDeviceData: {
		icon: 'trash',
		title: 'Rimuoviamo i dati dal telefono',
		description: 'Ci vuole solo un attimo.',
	},
	createAccount: {
		icon: 'sparkles',
		title: 'Dati eliminati',
		description: 'Prepariamo Sciolto per ricominciare da zero.',
	},
};

const TASK_FAILURE_MESSAGES = {
	restoreBackup: {
		icon: 'cloud-offline',
		tone: 'warning',
		title: 'Recupero non completato',
		description: 'Il tuo backup è al sicuro. Controlla la connessione e lo spazio sul telefono, poi riprova.',
	},
	deleteServerData: {
		icon: 'cloud-offline',
		tone: 'danger',
		title: 'Eliminazione non completata',
		description:
			'I tuoi dati potrebbero essere ancora sui nostri server. Controlla la connessione e riprova. Se chiudi Sciolto, riprendiamo alla prossima apertura.',
	},
	eraseDeviceData: {
		icon: 'phone-portrait',
		tone: 'danger',
		title: 'Rimozione non completata',
		description: 'Una parte dei dati è ancora su questo telefono. Riprova per finire.',
	},
	createAccount: {
		icon: 'checkmark-circle',
		tone: 'success',
		title: 'Dati eliminati',
		description: 'Per ricominciare da zero serve la rete. Controlla la connessione e riprova.',
	},
};

const ACCOUNT_NOT_FOUND_MESSAGE = {
	icon: 'trash',
	tone: 'warning',
	title: 'Questo account non esiste più',
	description: 'È stato eliminato da un altro telefono. Per ricominciare, elimina anche i dati rimasti qui.',
};

const RECOVERY_CODE_ERROR_MESSAGES = {
	'invalid-length': `Il codice ha ${RECOVERY_CODE_LENGTH} caratteri, tra lettere e cifre. Ricontrollalo.`,
	'invalid-checksum': 'Il codice non è corretto. Confrontalo con quello che hai salvato.',
	'already-signed-in': 'È il codice dell’account che stai già usando.',
};

/** Returns the props of a StatusMessage for the session manager's `task`. */
export function describeTask({ name, recordCount, error }) {
	if (error) {
		return error.code === 'account-not-found' ? ACCOUNT_NOT_FOUND_MESSAGE : TASK_FAILURE_MESSAGES[name];
	}
	if (recordCount > 0) {
		const description = formatCount(recordCount, 'elemento recuperato', 'elementi recuperati');
		return { ...TASK_PROGRESS_MESSAGES[name], description };
	}
	return TASK_PROGRESS_MESSAGES[name];
}

export function describeRecoveryCodeError(errorCode) {
	return RECOVERY_CODE_ERROR_MESSAGES[errorCode];
}

export function describeRecoveryError(error) {
	return error.code === 'account-not-found'
		? 'Nessun account ha questo codice. Dopo l’eliminazione dei dati, un codice non vale più.'
		: describeRequestError(error);
}
