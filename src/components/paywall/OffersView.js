import { useState } from 'react';
import { View } from 'react-native';
import { calculateSavingPercent } from '../../domain/access/pricing.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useToday } from '../../hooks/useClockValue.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import {
	describeCharge,
	describeRenewalTerms,
	describeTrialLength,
} from '../../utils/subscriptionMessages.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import ScreenTitle from '../ui/ScreenTitle.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';
import BenefitList from './BenefitList.js';
import PaywallLinks from './PaywallLinks.js';
import PlanOption from './PlanOption.js';
import PurchaseNotice from './PurchaseNotice.js';
import TrialTimeline from './TrialTimeline.js';

function getTitle(offer) {
	return offer.trialDays > 0
		? `Prova Sciolto gratis per\u00A0${describeTrialLength(offer)}`
		: 'Sblocca le tue call in\u00A0inglese';
}

/** In a compact layout the plans come first and the terms scroll, so that the prices are visible at once. */
export default function OffersView({ offers, purchaseFlow }) {
	const styles = usePaywallStyles();
	const today = useToday();
	const isCompactLayout = useIsCompactLayout();
	const [selectedOffer, setSelectedOffer] = useState(offers[0]);
	const hasTrial = selectedOffer.trialDays > 0;

	const overview = hasTrial ? <TrialTimeline trialDays={selectedOffer.trialDays} /> : <BenefitList />;
	const terms = (
		<View>
			<AppText variant="caption" color="textMuted" align="center">
				{describeRenewalTerms(selectedOffer, today)}
			</AppText>
			<PaywallLinks purchaseFlow={purchaseFlow} />
		</View>
	);
	const footer = (
		<>
			<PurchaseNotice status={purchaseFlow.status} />
			<AppButton
				label={hasTrial ? 'Inizia la prova gratuita' : 'Abbonati'}
				isLoading={purchaseFlow.status === 'purchasing'}
				isDisabled={purchaseFlow.status === 'restoring'}
				onPress={() => purchaseFlow.startPurchase(selectedOffer.planId)}
			/>
			<AppText variant="secondaryStrong" align="center">
				{describeCharge(selectedOffer)}
			</AppText>
			{isCompactLayout ? (
				<AppText variant="caption" color="textMuted" align="center">
					Si rinnova in automatico
				</AppText>
			) : (
				terms
			)}
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<ScreenTitle title={getTitle(selectedOffer)} />
			{!isCompactLayout && overview}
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
			{isCompactLayout && overview}
			{isCompactLayout && terms}
		</ScrollScreen>
	);
}
