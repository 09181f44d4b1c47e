import { View } from 'react-native';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import IconBadge from '../ui/IconBadge.js';
import RowText from '../ui/RowText.js';

/** `items` is `[{ icon, tone, title, description }]`. With `isTimeline` a line connects their icons. */
export default function FeatureList({ items, isTimeline = false }) {
	const styles = usePaywallStyles();

	function renderItem({ icon, tone, title, description }, index) {
		const hasNextItem = index < items.length - 1;
		return (
			<View key={icon} accessible style={styles.featureRow}>
				<View style={styles.featureIconColumn}>
					<IconBadge icon={icon} tone={tone} />
					{isTimeline && hasNextItem && <View style={styles.timelineConnector} />}
				</View>
				<View style={[styles.featureText, hasNextItem && styles.featureGap]}>
					<RowText title={title} description={description} />
				</View>
			</View>
		);
	}

	return <View>{items.map(renderItem)}</View>;
}
