import { useState } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { getTint } from '../../styles/palettes.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import { DEFAULT_PORTRAIT_NAME } from '../answer/PortraitMessage.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';

const MIN_PORTRAIT_SIZE = 56;
const MAX_PORTRAIT_SIZE = 184;
const PORTRAIT_BORDER_WIDTH = 4;

/** Takes the height that the other content leaves free, and is omitted below MIN_PORTRAIT_SIZE. */
function FittedPortrait(portraitProps) {
	const styles = useDrillStyles();
	const [size, setSize] = useState(0);

	return (
		<View
			onLayout={(event) => setSize(event.nativeEvent.layout.height)}
			style={[styles.portraitArea, { maxHeight: MAX_PORTRAIT_SIZE }]}
		>
			{size >= MIN_PORTRAIT_SIZE && (
				<View style={[styles.portraitBorder, { padding: PORTRAIT_BORDER_WIDTH }]}>
					<Portrait name={DEFAULT_PORTRAIT_NAME} size={size - 2 * PORTRAIT_BORDER_WIDTH} {...portraitProps} />
				</View>
			)}
		</View>
	);
}

/** The tinted heading of a drill step, which fills the free height. `portrait` holds optional props of Portrait. */
export default function DrillHero({ tone, portrait, title, subtitle, children }) {
	const colors = usePalette();
	const styles = useDrillStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<Card
			style={[styles.hero, isCompactLayout && styles.compactHero, { backgroundColor: getTint(colors, tone) }]}
		>
			<FittedPortrait {...portrait} />
			<AppText role="heading" variant={isCompactLayout ? 'heading' : 'metric'} align="center">
				{title}
			</AppText>
			{subtitle && (
				<AppText variant={isCompactLayout ? 'secondary' : 'body'} color="textMuted" align="center">
					{subtitle}
				</AppText>
			)}
			{children}
		</Card>
	);
}
