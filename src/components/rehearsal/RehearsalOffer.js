import { useNavigation } from '@react-navigation/native';
import { PLACEHOLDER_PORTRAIT_NAME } from '../../../constants/rehearsals.js';
import RealCallRow from './RealCallRow.js';

export default function RehearsalOffer() {
	const navigation = useNavigation();

	return (
		<RealCallRow
			portraitName={PLACEHOLDER_PORTRAIT_NAME}
			title="Hai una call vera in arrivo?"
			description="Descrivila e fai una simulazione"
			onPress={() => navigation.navigate('RehearsalForm')}
		/>
	);
}
