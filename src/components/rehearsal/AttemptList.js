import { useNavigation } from '@react-navigation/native';
import { CALL_OUTCOMES } from '../../../constants/callOutcomes.js';
import { listCalls } from '../../domain/records/selectors.js';
import { getAttempts } from '../../domain/scenario/rehearsal.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatShortRelativeDate } from '../../utils/formatDate.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import ScoreBadge from '../ui/ScoreBadge.js';
import SectionTitle from '../ui/SectionTitle.js';

function getResultProps(callRecord) {
	if (callRecord.status === 'done') {
		return {
			leading: <ScoreBadge score={callRecord.score} />,
			title: CALL_OUTCOMES[callRecord.outcome]?.label ?? 'Simulazione completata',
		};
	}
	return { leading: <IconBadge icon="hourglass" tone="warning" />, title: 'In attesa del debrief' };
}

function describeAttempt({ localDate, dealSummaryIt, difficulty }, today) {
	return `${formatShortRelativeDate(localDate, today)} · ${dealSummaryIt ?? `livello ${difficulty}`}`;
}

/** The attempts of `rehearsal`, latest first. Each opens its debrief. */
export default function AttemptList({ rehearsal, today }) {
	const navigation = useNavigation();
	const attempts = getAttempts(rehearsal, useRecords(listCalls)).reverse();

	if (attempts.length === 0 && rehearsal.date < today) {
		return null;
	}
	return (
		<>
			<SectionTitle title="Le tue simulazioni" />
			<ListGroup>
				{attempts.length === 0 && (
					<ListRow
						leading={<IconBadge icon="call" tone="violet" />}
						title="Ancora nessuna"
						description="Qui vedrai l’esito di ognuna"
					/>
				)}
				{attempts.map((callRecord) => (
					<ListRow
						key={callRecord.id}
						{...getResultProps(callRecord)}
						description={describeAttempt(callRecord, today)}
						onPress={() => navigation.navigate('Debrief', { callId: callRecord.id })}
					/>
				))}
			</ListGroup>
		</>
	);
}
