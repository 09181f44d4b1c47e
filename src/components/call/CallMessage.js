import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppText from '../ui/AppText.js';

/** The content of a paused or ended call. It announces `title`, so render it only while the microphone is closed. */
export default function CallMessage({ illustration, title, children }) {
	const styles = useCallStyles();
	const isCompactLayout = useIsCompactLayout();
	useAnnouncement(title);

	return (
		<View style={styles.message}>
			{illustration}
			<AppText
				role="heading"
				variant={isCompactLayout ? 'heading' : 'title'}
				align="center"
				style={styles.messageTitle}
			>
				{title}
			</AppText>
			<AppText color="textMuted" align="center" style={styles.tabularFigures}>
				{children}
			</AppText>
		</View>
	);
}
