import { View } from 'react-native';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import IconBadge from '../ui/IconBadge.js';
import RowText from '../ui/RowText.js';

/** `items` is `[{ icon, tone, title, description }]`. With `isTimeline` a line connects their icons. */
export default function FeatureList({ items, isTimeline = false }) {
	const styles = usePaywallStyles();

	return (
		<View>
			{items.map(({ icon, tone, title, description }, index) => (
				<View key={icon} accessible style={styles.featureRow}>
					<View style={styles.featureRail}>
						<IconBadge icon={icon} tone={tone} />
						{index < items.length - 1 && (
							<View style={[styles.featureGap, isTimeline && styles.timelineConnector]} />
						)}
					</View>
					<View style={styles.featureText}>
						<RowText title={title} description={description} />
					</View>
				</View>
			))}
		</View>
	);
}
