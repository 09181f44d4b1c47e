import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { scenarioStyles as styles } from '../../styles/screens/scenario.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';
import Tag from '../ui/Tag.js';

export default function CounterpartSummary({ scenario }) {
	const { label, tone } = CALL_TYPES[scenario.callType];
	const avatarSize = useIsCompactLayout() ? 56 : 80;

	return (
		<View style={styles.counterpart}>
			<Portrait name={scenario.counterpartName} size={avatarSize} />
			<View>
				<AppText variant="heading" align="center" isEnglish>
					{scenario.counterpartName}
				</AppText>
				<AppText variant="secondary" color="textMuted" align="center" isEnglish>
					{scenario.counterpartRole}, {scenario.company}
				</AppText>
			</View>
			<View style={styles.tags}>
				<Tag label={label} tone={tone} />
				<Tag label={`Livello ${scenario.difficulty}`} tone="violet" />
			</View>
		</View>
	);
}
