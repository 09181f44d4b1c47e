import { Text } from 'react-native';
import { createStyleHook } from '../../styles/styleHook.js';
import { FONTS } from '../../styles/tokens.js';

/** A highlighted run inside an AppText. Each `mark` differs by line or weight as well as by colour. */
export default function MarkedText({ mark, children }) {
	const styles = useMarkStyles();

	return <Text style={styles[mark]}>{children}</Text>;
}

const useMarkStyles = createStyleHook((colors) => ({
	removed: { color: colors.danger, backgroundColor: colors.dangerTint, textDecorationLine: 'line-through' },
	incomplete: { color: colors.danger, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
	added: { color: colors.success, backgroundColor: colors.successTint, textDecorationLine: 'underline' },
	hesitation: { color: colors.warning, backgroundColor: colors.warningTint, fontFamily: FONTS.semibold },
}));
