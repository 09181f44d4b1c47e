import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { listCalls } from '../../domain/records/selectors.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { layouts } from '../../styles/layouts.js';
import { useAccountStyles } from '../../styles/screens/account.js';
import AppButton from '../ui/AppButton.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import RowText from '../ui/RowText.js';

/** Asks to save the recovery code, from the first debrief until the user answers. */
export default function RecoveryPrompt() {
	const styles = useAccountStyles();
	const navigation = useNavigation();
	const { profile, saveProfile } = useProfile();
	const callRecords = useRecords(listCalls);

	if (
		!profile ||
		profile.hasSeenRecoveryPrompt ||
		!callRecords.some((callRecord) => callRecord.status === 'done')
	) {
		return null;
	}

	function dismissPrompt() {
		saveProfile({ hasSeenRecoveryPrompt: true });
	}

	function openRecoveryCode() {
		dismissPrompt();
		navigation.navigate('RecoveryCode');
	}

	return (
		<Card>
			<View style={layouts.row}>
				<IconBadge icon="key" />
				<RowText
					title="Salva il codice di recupero"
					description="Se cambi telefono, è l’unico modo per riaprire il tuo account."
				/>
			</View>
			<View style={layouts.wrappingRow}>
				<AppButton
					label="Vedi il codice"
					variant="secondary"
					onPress={openRecoveryCode}
					style={styles.promptButton}
				/>
				<AppButton label="No, grazie" variant="text" onPress={dismissPrompt} style={styles.promptButton} />
			</View>
		</Card>
	);
}
