import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { STORE_NAME } from '../../utils/subscriptionMessages.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import StatusMessage from '../ui/StatusMessage.js';
import TopBar from '../ui/TopBar.js';

const MESSAGES = {
	pending: {
		icon: 'hourglass',
		tone: 'warning',
		title: 'Pagamento in attesa',
		description: `Appena ${STORE_NAME} lo conferma, le call si sbloccano da sole. Intanto puoi fare gli allenamenti rapidi.`,
	},
	verifying: {
		icon: 'lock-open',
		isLoading: true,
		title: 'Attiviamo il tuo abbonamento',
		description: 'Stiamo verificando l’acquisto. Di solito bastano pochi secondi.',
	},
	unverified: {
		icon: 'time',
		tone: 'warning',
		title: 'Manca solo la verifica',
		description: 'Il tuo acquisto è al sicuro e non lo paghi due volte. Controlla la connessione e riprova.',
	},
};

/** A purchase that the store has accepted but that grants no access yet. */
export default function PurchaseProgressView({ purchaseFlow, onOpenHome }) {
	const { status, resetStatus, retryVerification } = purchaseFlow;
	useAnnouncement(MESSAGES[status].title);

	const footers = {
		pending: (
			<>
				<AppButton label="Vai alla Home" onPress={onOpenHome} />
				<AppButton label="Torna ai piani" variant="text" onPress={resetStatus} />
			</>
		),
		unverified: (
			<>
				<AppButton label="Riprova" icon="refresh" onPress={retryVerification} />
				<AppButton label="Più tardi" variant="text" onPress={onOpenHome} />
			</>
		),
	};

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footers[status]}>
			<StatusMessage {...MESSAGES[status]} />
		</ScrollScreen>
	);
}
