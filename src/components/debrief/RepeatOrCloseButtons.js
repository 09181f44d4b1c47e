import { useNavigation } from '@react-navigation/native';
import AppButton from '../ui/AppButton.js';
import EqualColumns from '../ui/EqualColumns.js';

export default function RepeatOrCloseButtons({ repeatLabel, onRepeat }) {
	const navigation = useNavigation();

	return (
		<EqualColumns>
			<AppButton label={repeatLabel} variant="secondary" onPress={onRepeat} />
			<AppButton label="Fatto" onPress={navigation.goBack} />
		</EqualColumns>
	);
}
