import { useNavigation } from '@react-navigation/native';
import RepeatOrCloseButtons from './RepeatOrCloseButtons.js';

export default function RepeatCallButtons({ scenario }) {
	const navigation = useNavigation();

	return (
		<RepeatOrCloseButtons
			repeatLabel="Rifai la call"
			onRepeat={() => navigation.navigate('Call', { scenario })}
		/>
	);
}
