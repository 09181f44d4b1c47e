import ErrorBanner from '../ui/ErrorBanner.js';

const OUTCOME_MESSAGES = {
	noSpeech: 'Non abbiamo sentito una risposta. Avvicina il telefono e riprova.',
	microphoneFailed: 'Il microfono non risponde. Chiudi le app che lo usano e riprova.',
};

/** Renders nothing for an `outcome` that is not a failure. */
export default function CaptureFailureBanner({ outcome }) {
	const message = OUTCOME_MESSAGES[outcome];

	return message ? <ErrorBanner message={message} /> : null;
}
