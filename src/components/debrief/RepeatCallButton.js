import { useNavigation } from '@react-navigation/native';
import { useRecordStore } from '../../hooks/useRecords.js';
import { getReplayScenario } from '../../services/scenarios.js';
import AppButton from '../ui/AppButton.js';

/** Starts `scenario` again, at the current difficulty. */
export default function RepeatCallButton({ scenario, variant }) {
	const navigation = useNavigation();
	const recordStore = useRecordStore();

	function startCall() {
		navigation.navigate('Call', { scenario: getReplayScenario(recordStore, scenario) });
	}

	return <AppButton label="Rifai la call" variant={variant} onPress={startCall} />;
}
