import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { isInTrial } from '../../domain/access/trial.js';
import { getLocalDate } from '../../domain/time/localDate.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS } from '../../styles/palettes.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import { formatLongDate, prefixArticle } from '../../utils/formatDate.js';
import { PLAN_NAMES } from '../../utils/subscriptionMessages.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

const STATUS_LABELS = {
	granted: { icon: 'checkmark-circle', label: 'Attivo' },
	inactive: { icon: 'lock-closed', label: 'Non attivo' },
	unverified: { icon: 'help-circle', label: 'Da verificare' },
};

/** "Fino al 15 gennaio 2027." */
function describeValidity({ expiresAt }) {
	const dayText = prefixArticle('al', formatLongDate(getLocalDate(expiresAt)));
	return `Fino ${dayText} ${new Date(expiresAt).getFullYear()}.`;
}

function describeActivePlan(entitlement) {
	const validity = describeValidity(entitlement);
	return isInTrial(entitlement)
		? { title: 'Prova gratuita', description: `${validity} Poi parte l’abbonamento, se non hai disdetto.` }
		: {
				title: `Piano ${PLAN_NAMES[entitlement.plan].toLowerCase()}`,
				description: `${validity} Poi si rinnova in automatico, se non hai disdetto.`,
			};
}

function describeInactivePlan(entitlement) {
	if (entitlement.isBoundElsewhere) {
		return { title: 'È su un altro account', description: 'Tocca «Ripristina acquisti» per usarlo qui.' };
	}
	if (entitlement.expiresAt) {
		return {
			title: 'Abbonamento scaduto',
			description: 'Le tue call, i ripassi e i progressi sono ancora qui.',
		};
	}
	return { title: 'Nessun abbonamento', description: 'Allenamenti rapidi e progressi sono sempre gratuiti.' };
}

function describePlan(entitlement, accessStatus) {
	if (accessStatus === 'unverified') {
		return { title: 'Serve un controllo', description: 'Basta un attimo di connessione.' };
	}
	return entitlement.active ? describeActivePlan(entitlement) : describeInactivePlan(entitlement);
}

export default function SubscriptionCard({ entitlement, accessStatus }) {
	const styles = usePaywallStyles();
	const { icon, label } = STATUS_LABELS[accessStatus];
	const { title, description } = describePlan(entitlement, accessStatus);
	const isGranted = accessStatus === 'granted';
	const detailColor = isGranted ? 'onFill' : 'textMuted';

	const content = (
		<>
			<View style={layouts.tightRow}>
				<AppIcon name={icon} size={18} color={detailColor} />
				<AppText variant="secondaryStrong" color={detailColor}>
					{label}
				</AppText>
			</View>
			<AppText role="heading" variant="metric" color={isGranted ? 'onFill' : 'text'}>
				{title}
			</AppText>
			<AppText color={detailColor}>{description}</AppText>
		</>
	);

	return isGranted ? (
		<LinearGradient {...GRADIENTS.brand} style={styles.statusCard}>
			{content}
		</LinearGradient>
	) : (
		<Card style={styles.statusCard}>{content}</Card>
	);
}
