import { StyleSheet } from 'react-native';
import { useSavedPhrase } from '../../hooks/repairs/useSavedPhrase.js';
import { layouts } from '../../styles/layouts.js';
import { SIZES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import ScalePressable from '../ui/ScalePressable.js';

/** A bookmark that adds `phrase`, as `setPhraseSaved` takes it, to the repairs or removes it. */
export default function SavePhraseButton({ phrase }) {
	const { isSaved, setSaved } = useSavedPhrase(phrase);

	return (
		<ScalePressable
			role="checkbox"
			aria-label={`Salva nei ripassi: ${phrase.native}`}
			aria-checked={isSaved}
			allowsRapidTaps={false}
			onPress={() => setSaved(!isSaved)}
			style={styles.button}
		>
			<AppIcon name={isSaved ? 'bookmark' : 'bookmark-outline'} size={22} color="accent" />
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	button: { ...layouts.centered, width: SIZES.touchTarget, height: SIZES.touchTarget },
});
