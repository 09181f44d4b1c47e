import { useWindowDimensions, View } from 'react-native';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import SavePhraseButton from '../repairs/SavePhraseButton.js';
import AppText from '../ui/AppText.js';
import PlayButton from '../ui/PlayButton.js';

const MIN_TEXT_WIDTH = 150;

/** `phrase`, as `setPhraseSaved` takes it, with the buttons that save and play it. With large text they are below it. */
export default function SuggestedLine({ caption, phrase }) {
	const styles = useDebriefStyles();
	const { fontScale } = useWindowDimensions();

	return (
		<View style={styles.suggestedLine}>
			<View style={[styles.suggestedText, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
				<AppText variant="caption" color="accent">
					{caption}
				</AppText>
				<AppText variant="bodyStrong" isEnglish>
					{phrase.native}
				</AppText>
			</View>
			<View style={styles.lineButtons}>
				<SavePhraseButton phrase={phrase} />
				<PlayButton text={phrase.native} />
			</View>
		</View>
	);
}
