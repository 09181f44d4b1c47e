import { usePalette } from '../../context/PaletteContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { getTint } from '../../styles/palettes.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import { DEFAULT_PORTRAIT_NAME } from '../answer/PortraitMessage.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Portrait from '../ui/Portrait.js';

const PORTRAIT_SIZE = 104;

/**
 * The tinted heading of a drill step, which fills the free height.
 * The optional `portrait` holds props of Portrait; a compact layout omits it.
 */
export default function DrillHero({ tone, portrait, title, subtitle, children }) {
	const colors = usePalette();
	const styles = useDrillStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<Card
			style={[styles.hero, isCompactLayout && styles.compactHero, { backgroundColor: getTint(colors, tone) }]}
		>
			{portrait && !isCompactLayout && (
				<Portrait name={DEFAULT_PORTRAIT_NAME} size={PORTRAIT_SIZE} {...portrait} />
			)}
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
