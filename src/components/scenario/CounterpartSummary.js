import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { formatCount } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';
import Tag from '../ui/Tag.js';

export default function CounterpartSummary({ scenario, mood }) {
	const styles = useScenarioStyles();
	const isCompactLayout = useIsCompactLayout();
	const objectionCount = scenario.hiddenObjections.length;

	const tags = (
		<View style={layouts.wrappingRow}>
			<Tag label={`Livello ${scenario.difficulty}`} />
			<Tag label={formatCount(objectionCount, 'obiezione nascosta', 'obiezioni nascoste')} tone="warning" />
		</View>
	);

	return (
		<>
			<View style={styles.portraitHeader}>
				<Portrait name={scenario.counterpartName} size={isCompactLayout ? 64 : 96} mood={mood} />
				<View style={styles.portraitHeaderText}>
					<AppText variant={isCompactLayout ? 'label' : 'heading'} isEnglish>
						{scenario.counterpartName}
					</AppText>
					<AppText variant="secondary" color="textMuted" isEnglish>
						{scenario.counterpartRole}, {scenario.company}
					</AppText>
					{!isCompactLayout && tags}
				</View>
			</View>
			{isCompactLayout && tags}
		</>
	);
}
