import { ScrollView } from 'react-native';
import { scenarioStyles as styles } from '../../styles/screens/scenario.js';
import ChoiceChip from '../ui/ChoiceChip.js';

/** One horizontally scrolling line of choices. `options` is `[{ value, label }]`. */
export default function ChipScroller({ options, value, onChange }) {
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.chipScroller}
			contentContainerStyle={styles.chips}
		>
			{options.map((option) => (
				<ChoiceChip
					key={option.value}
					label={option.label}
					isSelected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</ScrollView>
	);
}
