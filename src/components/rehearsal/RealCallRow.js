import { useHasLargeText } from '../../hooks/ui/useHasLargeText.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import Portrait from '../ui/Portrait.js';

/** A ListRow with a portrait, in a card of the real call's colour. */
export default function RealCallRow({ portraitName, ...rowProps }) {
	const styles = useScenarioStyles();
	const hasLargeText = useHasLargeText();

	return (
		<Card style={styles.realCallCard}>
			<ListRow leading={!hasLargeText && <Portrait name={portraitName} size={48} />} {...rowProps} />
		</Card>
	);
}
