import { useIsCompactLayout, useIsTallLayout } from '../../hooks/ui/useLayout.js';
import { useProfile } from '../../hooks/useProfile.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import PortraitGroup from '../ui/PortraitGroup.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';
import BenefitList from './BenefitList.js';

const DEFAULT_TITLE = 'Prepara la tua\nprossima call in inglese';
const TITLES_BY_CALL_TYPE = {
	discovery: 'Prepara la tua\nprossima discovery',
	negotiation: 'Prepara la tua\nprossima trattativa',
	objection: 'Preparati alla\nprossima obiezione',
	pitch: 'Prepara il tuo\nprossimo pitch',
};

/** `children` are the plans. In a compact layout they precede the benefits, so that the prices are visible at once. */
export default function PaywallLayout({ footer, trailingContent, children }) {
	const { profile } = useProfile();
	const isTallLayout = useIsTallLayout();
	const isCompactLayout = useIsCompactLayout();
	const header = (
		<TopBar exitType="close">
			<PortraitGroup size={isTallLayout ? 84 : 44} />
		</TopBar>
	);
	const benefits = <BenefitList iconSize={isTallLayout ? 32 : 26} />;

	return (
		<ScrollScreen header={header} footer={footer}>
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
