import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import TextLink from './TextLink.js';

export default function LegalLinks() {
	const navigation = useNavigation();

	return (
		<View style={layouts.row}>
			<TextLink label="Termini" onPress={() => navigation.navigate('Legal', { documentName: 'terms' })} />
			<TextLink label="Privacy" onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })} />
		</View>
	);
}
