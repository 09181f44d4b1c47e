import { useWindowDimensions, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useProfile } from '../../hooks/useProfile.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';
import BenefitList from './BenefitList.js';

// Below this window height, divided by the font scale, large portraits would hide the second plan.
const MIN_TALL_LAYOUT_HEIGHT = 800;
const SIDE_PORTRAIT_SCALE = 0.76;

const DEFAULT_TITLE = 'Prepara la tua\nprossima call in inglese';
const TITLES_BY_CALL_TYPE = {
	discovery: 'Prepara la tua\nprossima discovery',
	negotiation: 'Prepara la tua\nprossima trattativa',
	objection: 'Preparati alla\nprossima obiezione',
	pitch: 'Prepara il tuo\nprossimo pitch',
};

function PortraitGroup({ size }) {
	const styles = usePaywallStyles();
	const sideSize = Math.round(size * SIDE_PORTRAIT_SCALE);

	return (
		<View style={styles.portraits}>
			<Portrait name="Morgan" size={sideSize} />
			<View style={styles.frontPortrait}>
				<Portrait name="Sam" size={size} />
			</View>
			<Portrait name="Robin" size={sideSize} />
		</View>
	);
}

/** `children` are the plans. In a compact layout they precede the benefits, so that the prices are visible at once. */
export default function PaywallLayout({ footer, trailingContent, children }) {
	const { profile } = useProfile();
	const { height, fontScale } = useWindowDimensions();
	const isTallLayout = height / fontScale >= MIN_TALL_LAYOUT_HEIGHT;
	const isCompactLayout = useIsCompactLayout();
	const header = <TopBar exitType="close">{!isTallLayout && <PortraitGroup size={44} />}</TopBar>;
	const benefits = <BenefitList iconSize={isTallLayout ? 32 : 26} />;

	return (
		<ScrollScreen header={header} footer={footer}>
			{isTallLayout && <PortraitGroup size={76} />}
			<AppText
				role="heading"
				variant={isTallLayout ? 'title' : 'heading'}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
				align="center"
			>
				{profile ? TITLES_BY_CALL_TYPE[profile.focusTypes[0]] : DEFAULT_TITLE}
			</AppText>
			{!isCompactLayout && benefits}
			{children}
			{isCompactLayout && benefits}
			{trailingContent}
		</ScrollScreen>
	);
}
