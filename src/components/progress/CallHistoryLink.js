import { useNavigation } from '@react-navigation/native';
import { useProgressStyles } from '../../styles/screens/progress.js';
import AppButton from '../ui/AppButton.js';

export default function CallHistoryLink() {
	const styles = useProgressStyles();
	const navigation = useNavigation();

	return (
		<AppButton
			label="Tutte le call"
			variant="text"
			onPress={() => navigation.navigate('CallHistory')}
			style={styles.historyLink}
		/>
	);
}
