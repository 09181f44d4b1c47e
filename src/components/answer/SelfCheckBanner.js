import NoticeBanner from '../ui/NoticeBanner.js';

const REASONS = {
	offline: { icon: 'cloud-offline', cause: 'Sei offline' },
	noEntitlement: { icon: 'lock-closed', cause: 'La trascrizione fa parte dell’abbonamento' },
	noConsent: { icon: 'shield-checkmark', cause: 'Senza il tuo consenso non inviamo l’audio' },
	quotaReached: { icon: 'hourglass', cause: 'Trascrizioni esaurite per oggi' },
	transcriptionFailed: { icon: 'alert-circle', cause: 'La trascrizione non è arrivata' },
	evaluationFailed: { icon: 'alert-circle', cause: 'Il controllo non è riuscito' },
};

/** `reason` is 'evaluationFailed' or a `selfCheckReason` of useAnswerCapture. */
export default function SelfCheckBanner({ reason }) {
	const { icon, cause } = REASONS[reason];

	return <NoticeBanner icon={icon} tone="warning" message={`${cause}: valuta tu la risposta.`} />;
}
