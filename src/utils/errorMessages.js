import { isNetworkFailure } from '../domain/errors.js';

const NETWORK_FAILURE_MESSAGE = 'Controlla la connessione e riprova.';
const SERVER_FAULT_MESSAGE = 'C’è un problema sui nostri server. Non dipende da te: riprova più tardi.';
const APP_FAULT_MESSAGE = 'Qualcosa non ha funzionato nell’app. Non dipende da te: riprova.';

const MESSAGES_BY_REASON = {
	invalidModelOutput: 'L’AI ha dato una risposta inutilizzabile. Non dipende da te: riprova.',
	textTooLong: 'Il testo è troppo lungo. Accorcialo e riprova.',
};

const MESSAGES_BY_CODE = {
	'consent-required': 'Serve il tuo consenso all’uso dell’AI. Puoi darlo da Impostazioni › Privacy e dati.',
	// A slow network and a slow server look the same from here.
	'deadline-exceeded': 'La risposta ci sta mettendo troppo. Riprova tra poco.',
	internal: SERVER_FAULT_MESSAGE,
	'permission-denied': 'Serve un abbonamento attivo.',
	'resource-exhausted': 'Hai raggiunto il limite di oggi. Domani puoi ricominciare.',
	'storage-write-failed': 'Libera spazio sul telefono e riprova.',
	unauthenticated: SERVER_FAULT_MESSAGE,
	unavailable: 'Il servizio non risponde in questo momento. Riprova tra poco.',
};

/** Returns the Italian explanation of a failed API request: whose fault it is, and what to do next. */
export function describeRequestError({ code, details }) {
	if (isNetworkFailure({ code, details })) {
		return NETWORK_FAILURE_MESSAGE;
	}
	return MESSAGES_BY_REASON[details?.reason] ?? MESSAGES_BY_CODE[code] ?? APP_FAULT_MESSAGE;
}
