import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import SavePhraseToggle from '../repairs/SavePhraseToggle.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PlayButton from '../ui/PlayButton.js';

/**
 * The native version of an answer, to hear and to save. `phrase` is what `setPhraseSaved` takes, such as
 * `{ ...evaluation.correction, contextLine }`. `children` replaces the switch that saves it.
 */
export default function CorrectionCard({ phrase, children }) {
	return (
		<Card tone="success" style={styles.card}>
			<View style={layouts.row}>
				<View style={layouts.fill}>
					<AppText variant="caption" color="success">
						Un madrelingua direbbe
					</AppText>
					<AppText variant="label" isEnglish>
						{phrase.native}
					</AppText>
				</View>
				<PlayButton text={phrase.native} />
			</View>
			{children ?? <SavePhraseToggle phrase={phrase} />}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingBottom: SPACING.xs },
});
