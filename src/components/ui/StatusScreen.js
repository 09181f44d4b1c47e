import { useNavigation } from '@react-navigation/native';
import AppButton from './AppButton.js';
import ScrollScreen from './ScrollScreen.js';
import StatusMessage from './StatusMessage.js';
import TopBar from './TopBar.js';

/** A full-screen StatusMessage that can be dismissed. `action` is the primary button. */
export default function StatusScreen({ action, dismissLabel = 'Non ora', ...messageProps }) {
	const navigation = useNavigation();

	return (
		<ScrollScreen
			header={<TopBar exitType="close" />}
			footer={
				<>
					{action}
					<AppButton label={dismissLabel} variant="text" onPress={navigation.goBack} />
				</>
			}
		>
			<StatusMessage {...messageProps} />
		</ScrollScreen>
	);
}
