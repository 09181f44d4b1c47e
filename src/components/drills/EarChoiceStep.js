import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import DrillTitle from './DrillTitle.js';

/** `children` is the player. */
export default function EarChoiceStep({ options, onSubmit, children }) {
	const styles = useDrillStyles();

	return (
		<ScrollScreen>
			<DrillTitle text="Che cosa hai sentito?" />
			{children}
			{options.map((option) => (
				<ScalePressable key={option} onPress={() => onSubmit(option)} style={styles.option}>
					<AppText variant="bodyStrong" isEnglish style={layouts.fill}>
						{option}
					</AppText>
				</ScalePressable>
			))}
		</ScrollScreen>
	);
}
