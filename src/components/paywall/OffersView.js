import { useState } from 'react';
import { View } from 'react-native';
import { calculateSavingPercent } from '../../domain/access/pricing.js';
import { getTrialDates } from '../../domain/access/trial.js';
import { useIsTallLayout } from '../../hooks/ui/useLayout.js';
import { useToday } from '../../hooks/useClockValue.js';
import { layouts } from '../../styles/layouts.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { formatShortDate } from '../../utils/formatDate.js';
import { describeCharge, STORE_NAME } from '../../utils/subscriptionMessages.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import PaywallLayout from './PaywallLayout.js';
import PaywallLinks from './PaywallLinks.js';
import PlanOption from './PlanOption.js';
import PurchaseNotice from './PurchaseNotice.js';

// The stores require the renewal, the way to cancel and the features that need a subscription.
const RENEWAL_TERMS = `L’abbonamento serve per call, debrief e ripassi. Si rinnova in automatico finché non disdici su ${STORE_NAME}, almeno 24 ore prima del rinnovo.`;

const CONSTRAINED_TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALES.constrained };

function TimelineStep({ dateText, description }) {
	return (
		<View accessible style={[layouts.grow, layouts.shrink]}>
			<AppText variant="secondaryStrong" {...CONSTRAINED_TEXT_PROPS}>
				{dateText}
			</AppText>
			<AppText variant="caption" color="textMuted" {...CONSTRAINED_TEXT_PROPS}>
				{description}
			</AppText>
		</View>
	);
}

function TrialTimeline({ trialDays }) {
	const styles = usePaywallStyles();
	const { reminderDate, firstChargeDate } = getTrialDates(useToday(), trialDays);
	const separator = <AppIcon name="chevron-forward" size={14} color="textMuted" />;

	return (
		<View style={styles.timeline}>
			<TimelineStep dateText="Oggi" description="Gratis" />
			{separator}
			<TimelineStep dateText={formatShortDate(reminderDate)} description="Ti avvisiamo" />
			{separator}
			<TimelineStep dateText={formatShortDate(firstChargeDate)} description="Primo addebito" />
		</View>
	);
}

/** Only a tall layout pins the terms. Elsewhere they scroll, so that a notice in the footer leaves room for the plans. */
export default function OffersView({ offers, purchaseFlow }) {
	const styles = usePaywallStyles();
	const isTallLayout = useIsTallLayout();
	const [selectedOffer, setSelectedOffer] = useState(offers[0]);
	const hasTrial = selectedOffer.trialDays > 0;

	const terms = (
		<View>
			<AppText variant="caption" color="textMuted" align="center" style={styles.renewalTerms}>
				{RENEWAL_TERMS}
			</AppText>
			<PaywallLinks purchaseFlow={purchaseFlow} />
		</View>
	);
	const footer = (
		<>
			<PurchaseNotice outcome={purchaseFlow.outcome} />
			<AppButton
				label={hasTrial ? 'Inizia la prova gratuita' : 'Abbonati'}
				isLoading={purchaseFlow.pendingAction === 'purchase'}
				isDisabled={purchaseFlow.pendingAction === 'restore'}
				onPress={() => purchaseFlow.startPurchase(selectedOffer.planId)}
			/>
			<View style={layouts.textStack}>
				<AppText variant="secondaryStrong" {...CONSTRAINED_TEXT_PROPS}>
					{describeCharge(selectedOffer)}
				</AppText>
				{isTallLayout ? (
					terms
				) : (
					<AppText variant="caption" color="textMuted" {...CONSTRAINED_TEXT_PROPS}>
						Si rinnova in automatico
					</AppText>
				)}
			</View>
		</>
	);

	return (
		<PaywallLayout footer={footer} trailingContent={!isTallLayout && terms}>
			<View role="radiogroup" aria-label="Piano" style={styles.plans}>
				{offers.map((offer) => (
					<PlanOption
						key={offer.planId}
						offer={offer}
						savingPercent={calculateSavingPercent(offer, offers)}
						isSelected={offer === selectedOffer}
						onPress={() => setSelectedOffer(offer)}
					/>
				))}
			</View>
			{hasTrial && <TrialTimeline trialDays={selectedOffer.trialDays} />}
		</PaywallLayout>
	);
}
