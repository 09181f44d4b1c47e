const REQUEST_ERROR_MESSAGES = {
	'consent-required': 'Serve il tuo consenso all’uso dell’AI. Puoi darlo da Impostazioni › Privacy e dati.',
	'deadline-exceeded': 'La risposta ci sta mettendo troppo. Controlla la connessione e riprova.',
	'invalid-argument': 'Il testo è troppo lungo o non è valido. Accorcialo e riprova.',
	'permission-denied': 'Serve un abbonamento attivo.',
	'resource-exhausted': 'Hai raggiunto il limite di oggi. Domani puoi ricominciare.',
	unavailable: 'Il servizio non risponde in questo momento. Riprova tra poco.',
};

/** Returns the Italian explanation of a failed API request. A network failure arrives with code 'internal'. */
export function describeRequestError(error) {
	return REQUEST_ERROR_MESSAGES[error.code] ?? 'Controlla la connessione e riprova.';
}
