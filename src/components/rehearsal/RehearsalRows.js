import { useNavigation } from '@react-navigation/native';
import { listRehearsals } from '../../domain/records/selectors.js';
import { getRehearsalsAwaitingFollowUp, getUpcomingRehearsals } from '../../domain/scenario/rehearsal.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatDayOffset } from '../../utils/formatDate.js';
import {
	getFollowUpQuestion,
	getRehearsalPortraitName,
	getRehearsalTitle,
} from '../../utils/rehearsalMessages.js';
import RealCallRow from './RealCallRow.js';
import RehearsalOffer from './RehearsalOffer.js';

function RehearsalRow({ rehearsal, title, routeName }) {
	const navigation = useNavigation();

	return (
		<RealCallRow
			portraitName={getRehearsalPortraitName(rehearsal)}
			title={title}
			description={getRehearsalTitle(rehearsal)}
			onPress={() => navigation.navigate(routeName, { rehearsalId: rehearsal.id })}
		/>
	);
}

/** Home's rows of the real calls before and after `today`, or the offer when there is none. RehearsalDayHero has today's. */
export default function RehearsalRows({ today }) {
	const rehearsals = useRecords(listRehearsals);
	const pastRehearsals = getRehearsalsAwaitingFollowUp(rehearsals, today);
	const upcomingRehearsals = getUpcomingRehearsals(rehearsals, today);

	if (pastRehearsals.length === 0 && upcomingRehearsals.length === 0) {
		return <RehearsalOffer />;
	}
	return (
		<>
			{pastRehearsals.map((rehearsal) => (
				<RehearsalRow
					key={rehearsal.id}
					rehearsal={rehearsal}
					title={getFollowUpQuestion(rehearsal.date, today)}
					routeName="RehearsalFollowUp"
				/>
			))}
			{upcomingRehearsals
				.filter(({ date }) => date > today)
				.map((rehearsal) => (
					<RehearsalRow
						key={rehearsal.id}
						rehearsal={rehearsal}
						title={`La call vera è ${formatDayOffset(rehearsal.date, today)}`}
						routeName="Rehearsal"
					/>
				))}
		</>
	);
}
