import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import AppIcon from '../ui/AppIcon.js';
import ListRow from '../ui/ListRow.js';

/** A row with one mark for each recent call of a pattern's `history`. The text must say what the marks show. */
export default function PatternRow({ history, title, description, onPress }) {
	const styles = useProgressStyles();
	const isNarrowLayout = useIsNarrowLayout();
	const marks = (
		<View aria-hidden style={styles.occurrences}>
			{history.recentOccurrences.map((hasOccurred, index) => (
				<View key={index} style={hasOccurred ? styles.occurrence : styles.absence} />
			))}
		</View>
	);

	return (
		<ListRow
			title={title}
			description={description}
			descriptionColor={history.hasStopped ? 'success' : 'textMuted'}
			onPress={onPress}
			trailing={
				<View style={layouts.tightRow}>
					{!isNarrowLayout && marks}
					{onPress && <AppIcon name="chevron-forward" size={18} color="textMuted" />}
				</View>
			}
		>
			{isNarrowLayout && marks}
		</ListRow>
	);
}
