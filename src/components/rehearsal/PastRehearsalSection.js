import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { REAL_CALL_OUTCOMES } from '../../../constants/rehearsals.js';
import { listRehearsals } from '../../domain/records/selectors.js';
import { getFollowUp, getPastRehearsals } from '../../domain/scenario/rehearsal.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatShortRelativeDate } from '../../utils/formatDate.js';
import { getRehearsalTitle } from '../../utils/rehearsalMessages.js';
import AppButton from '../ui/AppButton.js';
import IconBadge from '../ui/IconBadge.js';
import ListRow from '../ui/ListRow.js';
import ListSection from '../ui/ListSection.js';

const PAGE_SIZE = 5;
const UNKNOWN_OUTCOME = { label: 'Senza esito', icon: 'calendar', tone: 'violet' };

function PastRehearsalRow({ rehearsal, today }) {
	const navigation = useNavigation();
	const { label, icon, tone } = REAL_CALL_OUTCOMES[getFollowUp(rehearsal).outcome] ?? UNKNOWN_OUTCOME;

	return (
		<ListRow
			leading={<IconBadge icon={icon} tone={tone} />}
			title={getRehearsalTitle(rehearsal)}
			description={`${formatShortRelativeDate(rehearsal.date, today)} · ${label}`}
			onPress={() => navigation.navigate('Rehearsal', { rehearsalId: rehearsal.id })}
		/>
	);
}

/** The real calls before `today` and how they went, latest first. Renders nothing when there is none. */
export default function PastRehearsalSection({ today }) {
	const rehearsals = getPastRehearsals(useRecords(listRehearsals), today);
	const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

	return (
		<>
			<ListSection title="Le tue call vere">
				{rehearsals.slice(0, visibleCount).map((rehearsal) => (
					<PastRehearsalRow key={rehearsal.id} rehearsal={rehearsal} today={today} />
				))}
			</ListSection>
			{rehearsals.length > visibleCount && (
				<AppButton
					label="Mostra le precedenti"
					variant="text"
					onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
				/>
			)}
		</>
	);
}
