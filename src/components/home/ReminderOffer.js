import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useReminderSettings } from '../../hooks/settings/useReminderSettings.js';
import { useProfile } from '../../hooks/useProfile.js';
import { layouts } from '../../styles/layouts.js';
import AppButton from '../ui/AppButton.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import RowText from '../ui/RowText.js';

const BLOCKED_TEXT = 'Le notifiche di Sciolto sono disattivate. Attivale nelle impostazioni, poi torna qui.';

// The recovery prompt also follows the first debrief, so this offer waits for its answer.
function isOfferDue(profile, callRecords) {
	const hasUsedReminder = profile.reminderTime !== null || profile.lastReminderTime !== null;
	return (
		!profile.hasSeenReminderOffer &&
		!hasUsedReminder &&
		profile.hasSeenRecoveryPrompt &&
		callRecords.some((callRecord) => callRecord.status === 'done')
	);
}

function OfferCard() {
	const navigation = useNavigation();
	const { linking } = useServices();
	const { saveProfile } = useProfile();
	const { isBlocked, enableReminder } = useReminderSettings();

	function dismissOffer() {
		saveProfile({ hasSeenReminderOffer: true });
	}

	async function acceptOffer() {
		if (await enableReminder()) {
			dismissOffer();
			navigation.navigate('ReminderSettings');
		}
	}

	return (
		<Card>
			<View style={layouts.row}>
				<IconBadge icon="notifications" tone="warning" />
				<RowText
					title="Vuoi un promemoria?"
					description={
						isBlocked ? BLOCKED_TEXT : 'Una notifica al giorno per ripassare, all’ora che scegli tu.'
					}
				/>
			</View>
			<View style={layouts.wrappingRow}>
				<AppButton
					label={isBlocked ? 'Apri impostazioni' : 'Sì, avvisami'}
					variant="secondary"
					onPress={isBlocked ? () => linking.openSettings() : acceptOffer}
					style={layouts.grow}
				/>
				<AppButton label="No, grazie" variant="text" onPress={dismissOffer} style={layouts.grow} />
			</View>
		</Card>
	);
}

/** Offers the daily reminder, from the first debrief until the user answers. */
export default function ReminderOffer({ profile, callRecords }) {
	return isOfferDue(profile, callRecords) ? <OfferCard /> : null;
}
