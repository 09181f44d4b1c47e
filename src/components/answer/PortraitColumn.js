import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import Portrait from '../ui/Portrait.js';
import { DEFAULT_PORTRAIT_NAME } from './PortraitMessage.js';

const MIN_PORTRAIT_SIZE = 48;
const MAX_PORTRAIT_SIZE = 176;
const BORDER_WIDTH = 4;
const BORDER_AND_GAP_HEIGHT = 2 * BORDER_WIDTH + SPACING.sm;

/**
 * Fills the free height with a portrait above `children`. Below MIN_PORTRAIT_SIZE it omits the portrait and centres
 * `children`. `portrait` holds optional props of Portrait, and `contentStyle` lays out `children`.
 */
export default function PortraitColumn({ portrait, contentStyle, children }) {
	const styles = useColumnStyles();
	const [freeHeight, setFreeHeight] = useState(0);
	const portraitSize = freeHeight - BORDER_AND_GAP_HEIGHT;
	const hasPortrait = portraitSize >= MIN_PORTRAIT_SIZE;

	return (
		<View style={styles.column}>
			<View onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)} style={styles.portraitArea}>
				{hasPortrait && (
					<View style={styles.portraitBorder}>
						<Portrait {...portrait} name={portrait?.name ?? DEFAULT_PORTRAIT_NAME} size={portraitSize} />
					</View>
				)}
			</View>
			<View style={[contentStyle, !hasPortrait && { bottom: freeHeight / 2 }]}>{children}</View>
		</View>
	);
}

const useColumnStyles = createStyleHook((colors) => ({
	column: { flexGrow: 1, justifyContent: 'center' },
	portraitArea: { flexGrow: 1, alignItems: 'center', maxHeight: MAX_PORTRAIT_SIZE + BORDER_AND_GAP_HEIGHT },
	// With an absolute position, the portrait does not change the height that determines its size.
	portraitBorder: {
		position: 'absolute',
		padding: BORDER_WIDTH,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.background,
	},
}));
