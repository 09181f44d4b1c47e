import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import PortraitColumn from '../answer/PortraitColumn.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

/** The tinted heading of a drill step, which fills the free height. `portrait` holds optional props of Portrait. */
export default function DrillHero({ tone, portrait, title, subtitle, children }) {
	const styles = useDrillStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<Card tone={tone} style={[styles.hero, isCompactLayout && styles.compactHero]}>
			<PortraitColumn portrait={portrait} contentStyle={styles.heroContent}>
				<AppText role="heading" variant={isCompactLayout ? 'heading' : 'metric'} align="center">
					{title}
				</AppText>
				{subtitle && (
					<AppText variant={isCompactLayout ? 'secondary' : 'body'} color="textMuted" align="center">
						{subtitle}
					</AppText>
				)}
				{children}
			</PortraitColumn>
		</Card>
	);
}
