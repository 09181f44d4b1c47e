import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

export const HERO_ILLUSTRATION_SIZE = 76;

const MIN_TEXT_WIDTH = 150;

/**
 * The card that opens each state of the debrief. The announced `title`, `description` and `tag` are beside
 * `illustration`, or below it with large text. `children` take the full width.
 */
export default function DebriefHero({ tone, illustration, title, description, tag, children }) {
	const styles = useDebriefStyles();
	const { fontScale } = useWindowDimensions();
	useAnnouncement(title);

	return (
		<Card tone={tone}>
			<View style={styles.heroRow}>
				{illustration}
				<View style={[styles.heroText, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
					<AppText role="heading" variant="heading">
						{title}
					</AppText>
					<AppText variant="secondary">{description}</AppText>
					{tag}
				</View>
			</View>
			{children}
		</Card>
	);
}
