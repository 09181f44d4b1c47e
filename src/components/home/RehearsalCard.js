import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { countDaysBetween } from '../../domain/time/localDate.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { getRehearsalScenario } from '../../services/scenarios.js';
import { layouts } from '../../styles/layouts.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import AppButton from '../ui/AppButton.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';

function describeCountdown(dayCount) {
	return ['oggi', 'domani'][dayCount] ?? `tra ${dayCount} giorni`;
}

export default function RehearsalCard({ rehearsal, today }) {
	const styles = useHomeStyles();
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const recordStore = useRecordStore();
	const { id: rehearsalId, date, goal, scenario } = rehearsal;

	function openBrief() {
		navigation.navigate('ScenarioBrief', { rehearsalId });
	}

	function openCall() {
		navigation.navigate('Call', { scenario: getRehearsalScenario(recordStore, rehearsal) });
	}

	return (
		<Card style={styles.rehearsalCard}>
			<ListRow
				leading={<IconBadge icon="calendar" tone="danger" />}
				title={`La call vera è ${describeCountdown(countDaysBetween(today, date))}`}
				description={goal}
				onPress={openBrief}
			/>
			<View style={layouts.tightRow}>
				<AppButton
					label="Fai una prova"
					icon="call"
					variant="secondary"
					isDisabled={!isOnline}
					onPress={scenario ? openCall : openBrief}
					style={layouts.fill}
				/>
				<IconButton
					icon="create-outline"
					color="textMuted"
					label="Modifica la prova"
					onPress={() => navigation.navigate('RehearsalForm', { rehearsalId })}
				/>
			</View>
		</Card>
	);
}
