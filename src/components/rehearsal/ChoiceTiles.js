import { useScenarioStyles } from '../../styles/screens/scenario.js';
import AppText from '../ui/AppText.js';
import EqualColumns from '../ui/EqualColumns.js';
import SelectableCard from '../ui/SelectableCard.js';

/** A row of illustrated radio buttons. `options` maps each value to an object with a `label`. */
export default function ChoiceTiles({ label, options, value, renderIllustration, onChange }) {
	const styles = useScenarioStyles();

	return (
		<EqualColumns role="radiogroup" aria-label={label} minWidth={84}>
			{Object.entries(options).map(([optionValue, option]) => (
				<SelectableCard
					key={optionValue}
					isSelected={optionValue === value}
					onPress={() => onChange(optionValue)}
					style={styles.choiceTile}
				>
					{renderIllustration(option)}
					<AppText variant="secondaryStrong" align="center">
						{option.label}
					</AppText>
				</SelectableCard>
			))}
		</EqualColumns>
	);
}
