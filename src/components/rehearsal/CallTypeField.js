import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import ChipScroller from '../ui/ChipScroller.js';

const OPTIONS = Object.entries(CALL_TYPES).map(([value, { label }]) => ({ value, label }));

export default function CallTypeField({ value, onChange }) {
	return (
		<View style={layouts.tightStack}>
			<AppText variant="secondaryStrong">Che tipo di call è?</AppText>
			<ChipScroller options={OPTIONS} value={value} onChange={onChange} />
		</View>
	);
}
