import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import AppText from '../ui/AppText.js';

const MIN_TEXT_WIDTH = 150;

/** The announced `title` and `children` are beside `illustration`, or below it with large text. */
export default function DebriefHero({ illustration, title, description, children }) {
	const styles = useDebriefStyles();
	const { fontScale } = useWindowDimensions();
	useAnnouncement(title);

	return (
		<View style={styles.hero}>
			{illustration}
			<View style={[styles.heroText, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
				<AppText role="heading" variant="heading">
					{title}
				</AppText>
				{description && (
					<AppText variant="secondary" color="textMuted">
						{description}
					</AppText>
				)}
				{children}
			</View>
		</View>
	);
}
