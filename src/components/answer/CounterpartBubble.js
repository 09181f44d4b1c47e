import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { SPACING } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';

/** The English line `text` beside the portrait of `name`. `trailing` is a control inside the bubble. */
export default function CounterpartBubble({ name, caption, text, trailing }) {
	const styles = useBubbleStyles();

	return (
		<View style={styles.row}>
			<Portrait name={name} size={44} />
			<View style={styles.bubble}>
				<View style={layouts.shrink}>
					{caption && (
						<AppText variant="caption" color="textMuted">
							{caption}
						</AppText>
					)}
					<AppText isEnglish>{text}</AppText>
				</View>
				{trailing}
			</View>
		</View>
	);
}

const useBubbleStyles = createStyleHook((colors) => ({
	row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
	bubble: { ...layouts.incomingBubble, ...layouts.row, backgroundColor: colors.card },
}));
