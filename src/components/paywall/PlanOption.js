import { useWindowDimensions, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import { BILLING_PERIODS, describeMonthlyPrice, PLAN_NAMES } from '../../utils/subscriptionMessages.js';
import AppText from '../ui/AppText.js';
import RowText from '../ui/RowText.js';
import SelectableCard from '../ui/SelectableCard.js';
import SelectionMark from '../ui/SelectionMark.js';
import Tag from '../ui/Tag.js';

// Below this window width, divided by the font scale, the price moves under the plan's name.
const MIN_SINGLE_ROW_WIDTH = 300;

/** The App Store requires the billed amount to be the most prominent price. */
export default function PlanOption({ offer, savingPercent, isSelected, onPress }) {
	const styles = usePaywallStyles();
	const { width, fontScale } = useWindowDimensions();
	const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
	const price = (
		<View style={isStacked ? styles.stackedPlanPrice : styles.planPrice}>
			<AppText variant="heading">{offer.displayPrice}</AppText>
			<AppText variant="caption" color="textMuted">
				{BILLING_PERIODS[offer.planId]}
			</AppText>
		</View>
	);

	return (
		<SelectableCard isSelected={isSelected} onPress={onPress} style={layouts.tightStack}>
			<View style={layouts.row}>
				<SelectionMark isSelected={isSelected} />
				<RowText
					title={PLAN_NAMES[offer.planId]}
					titleTag={savingPercent > 0 && <Tag label={`−${savingPercent}%`} tone="success" />}
					description={offer.planId === 'annual' ? describeMonthlyPrice(offer) : 'Disdici quando vuoi'}
				/>
				{!isStacked && price}
			</View>
			{isStacked && price}
		</SelectableCard>
	);
}
