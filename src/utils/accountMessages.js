import { RECOVERY_CODE_LENGTH } from '../domain/account/recoveryCode.js';
import { describeRequestError } from './errorMessages.js';
import { formatCount } from './formatNumber.js';

// Firestore's codes do not tell a network failure from an outage, and do not mean what those of our callables do.
function describeDownloadError(error, isOnline) {
	if (error.code === 'storage-write-failed') {
		return describeRequestError(error);
	}
	return isOnline
		? 'Il backup non risponde in questo momento. Riprova tra poco.'
		: 'Sei offline: riprova quando torna la rete.';
}

const TASK_PROGRESS_MESSAGES = {
	restoreBackup: {
		icon: 'cloud-download',
		title: 'Recuperiamo i tuoi dati',
		description: 'Cerchiamo il backup di questo account.',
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
		describeError: (error, isOnline) => `Non è andato perso nulla. ${describeDownloadError(error, isOnline)}`,
	},
	deleteServerData: {
		icon: 'cloud-offline',
		tone: 'danger',
		title: 'Eliminazione non completata',
		describeError: (error) =>
			`I tuoi dati potrebbero essere ancora sui nostri server. ${describeRequestError(error)} Se chiudi Sciolto, riprendiamo alla prossima apertura.`,
	},
	eraseDeviceData: {
		icon: 'phone-portrait',
		tone: 'danger',
		title: 'Rimozione non completata',
		describeError: () => 'Una parte dei dati è ancora su questo telefono. Riprova per finire.',
	},
	createAccount: {
		icon: 'checkmark-circle',
		tone: 'success',
		title: 'Dati eliminati',
		describeError: (error) => `Manca solo il nuovo account. ${describeRequestError(error)}`,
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

/** Returns the props of a StatusMessage for the account manager's `task`. */
export function describeTask({ name, recordCount, error }, { isOnline }) {
	if (error?.code === 'account-not-found') {
		return ACCOUNT_NOT_FOUND_MESSAGE;
	}
	if (error) {
		const { describeError, ...message } = TASK_FAILURE_MESSAGES[name];
		return { ...message, description: describeError(error, isOnline) };
	}
	if (recordCount > 0) {
		const description = formatCount(recordCount, 'elemento recuperato', 'elementi recuperati');
		return { ...TASK_PROGRESS_MESSAGES[name], description };
	}
	return TASK_PROGRESS_MESSAGES[name];
}

export function describeActionError(error) {
	return `Operazione non riuscita. ${describeRequestError(error)}`;
}

/** Says what erasing the account from this phone loses. `status` is that of its backup, if known. */
export function describeErasure(status) {
	if (status === 'inactive') {
		return 'Non c’è un backup: tutti i dati andranno persi. Il codice riapre solo un account vuoto.';
	}
	if (status === 'synced') {
		return 'Potrai riprendere i dati dal backup solo con questo codice. L’audio delle call andrà perso.';
	}
	return 'Quello che è solo su questo telefono andrà perso, come l’audio delle call. Il codice recupera solo ciò che è nel backup.';
}

export function describeRecoveryCodeError(errorCode) {
	return RECOVERY_CODE_ERROR_MESSAGES[errorCode];
}

export function describeRecoveryError(error) {
	return error.code === 'account-not-found'
		? 'Nessun account ha questo codice. Dopo l’eliminazione dei dati, un codice non vale più.'
		: describeRequestError(error);
}
