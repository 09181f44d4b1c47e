import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export default function Redirect({ routeName }) {
	const navigation = useNavigation();

	useEffect(() => {
		navigation.replace(routeName);
	}, [navigation, routeName]);

	return null;
}
