import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

/** A caption or a hint. `heading` is `{ icon, text }`; without one the line is centred. */
export default function LineCard({ heading, text, ...textProps }) {
	const styles = useCallStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<Card style={styles.lineCard}>
			{heading && (
				<View style={layouts.tightRow}>
					<AppIcon name={heading.icon} size={14} color="warning" />
					<AppText variant="captionStrong" color="warning" style={layouts.shrink}>
						{heading.text}
					</AppText>
				</View>
			)}
			<AppText
				align={heading ? 'left' : 'center'}
				style={!isCompactLayout && styles.regularLine}
				{...textProps}
			>
				{text}
			</AppText>
		</Card>
	);
}
