import { useNavigation } from '@react-navigation/native';
import { useHasLargeText } from '../../hooks/ui/useLayout.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { formatDayOffset } from '../../utils/formatDate.js';
import { getFollowUpQuestion, getRehearsalTitle } from '../../utils/rehearsalMessages.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import RehearsalAvatar from './RehearsalAvatar.js';

function AvatarRow({ scenario, ...rowProps }) {
	const styles = useScenarioStyles();
	const hasLargeText = useHasLargeText();

	return (
		<Card tone="violet" style={styles.rehearsalCard}>
			<ListRow leading={!hasLargeText && <RehearsalAvatar scenario={scenario} size={44} />} {...rowProps} />
		</Card>
	);
}

function RehearsalRow({ rehearsal, today }) {
	const navigation = useNavigation();
	const { id: rehearsalId, date } = rehearsal;
	const isPast = date < today;

	return (
		<AvatarRow
			scenario={rehearsal.scenario}
			title={isPast ? getFollowUpQuestion(date, today) : `La call vera è ${formatDayOffset(date, today)}`}
			description={getRehearsalTitle(rehearsal)}
			onPress={() => navigation.navigate(isPast ? 'RehearsalFollowUp' : 'Rehearsal', { rehearsalId })}
		/>
	);
}

/** One row for each of `rehearsals`, where a past one opens its follow-up. `hasOffer` adds a row for a new one. */
export default function RehearsalRows({ rehearsals, hasOffer, today }) {
	const navigation = useNavigation();

	return (
		<>
			{rehearsals.map((rehearsal) => (
				<RehearsalRow key={rehearsal.id} rehearsal={rehearsal} today={today} />
			))}
			{hasOffer && (
				<AvatarRow
					scenario={null}
					title={rehearsals.length > 0 ? 'Hai un’altra call vera?' : 'Hai una call vera in arrivo?'}
					description="Descrivila e fai una simulazione"
					onPress={() => navigation.navigate('RehearsalForm')}
				/>
			)}
		</>
	);
}
