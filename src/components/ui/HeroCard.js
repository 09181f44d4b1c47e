import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText, useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS } from '../../styles/palettes.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Portrait from './Portrait.js';

/**
 * The main card of a screen: `gradient` while `isActive`, otherwise grey. Beside the text it can show the portrait
 * of `portraitName`, or `renderIllustration`, which receives a palette key.
 */
export default function HeroCard({
	caption,
	title,
	description,
	isActive = true,
	gradient = GRADIENTS.brand,
	portraitName,
	renderIllustration,
	children,
}) {
	const isCompactLayout = useIsCompactLayout();
	const hasLargeText = useHasLargeText();
	const titleColor = isActive ? 'onFill' : 'text';
	const detailColor = isActive ? 'onFill' : 'textMuted';

	const content = (
		<>
			<View style={layouts.row}>
				<View style={styles.text}>
					{caption && (
						<AppText variant="secondary" color={detailColor}>
							{caption}
						</AppText>
					)}
					<AppText role="heading" variant="heading" color={titleColor}>
						{title}
					</AppText>
					{description && (
						<AppText variant="secondary" color={detailColor}>
							{description}
						</AppText>
					)}
				</View>
				{portraitName && !hasLargeText && <Portrait name={portraitName} size={isCompactLayout ? 56 : 76} />}
				{renderIllustration && !isCompactLayout && (
					<View style={styles.illustration}>{renderIllustration(detailColor)}</View>
				)}
			</View>
			{children}
		</>
	);

	return isActive ? (
		<LinearGradient {...gradient} style={styles.card}>
			{content}
		</LinearGradient>
	) : (
		<Card style={styles.card}>{content}</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.lg, padding: SPACING.page, borderRadius: RADIUS.hero },
	text: { ...layouts.textStack, flex: 1 },
	illustration: { opacity: 0.3 },
});
