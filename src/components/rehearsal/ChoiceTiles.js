import { useScenarioStyles } from '../../styles/screens/scenario.js';
import AppText from '../ui/AppText.js';
import EqualColumns from '../ui/EqualColumns.js';
import IconBadge from '../ui/IconBadge.js';
import SelectableCard from '../ui/SelectableCard.js';

/** A row of radio buttons. `options` maps each value to its `{ label, icon, tone }`. */
export default function ChoiceTiles({ label, options, value, onChange }) {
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
					<IconBadge icon={option.icon} tone={option.tone} />
					<AppText variant="secondaryStrong" align="center">
						{option.label}
					</AppText>
				</SelectableCard>
			))}
		</EqualColumns>
	);
}
