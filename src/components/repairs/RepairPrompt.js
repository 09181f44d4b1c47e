import { View } from 'react-native';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import AppText from '../ui/AppText.js';
import Tag from '../ui/Tag.js';
import ContextLineCard from './ContextLineCard.js';

export default function RepairPrompt({ mistake, isCapturing }) {
	const styles = useRepairStyles();
	const isCompactLayout = useIsCompactLayout();

	return (
		<View style={[styles.prompt, isCompactLayout && styles.compactPrompt]}>
			{mistake.contextLine !== '' && <ContextLineCard text={mistake.contextLine} isCapturing={isCapturing} />}
			<View style={styles.intent}>
				<AppText color="textMuted">Dillo in inglese</AppText>
				<AppText role="heading" variant={isCompactLayout ? 'heading' : 'title'} align="center">
					«{mistake.intentIt}»
				</AppText>
				<Tag {...MISTAKE_CATEGORIES[mistake.category]} />
			</View>
		</View>
	);
}
