import { useRehearsalLinks } from '../../hooks/scenario/useRehearsalLinks.js';
import { describeDayOffset, getRehearsalPortraitName } from '../../utils/rehearsalMessages.js';
import RealCallRow from '../rehearsal/RealCallRow.js';

export default function RehearsalCard({ rehearsal, today }) {
	return (
		<RealCallRow
			portraitName={getRehearsalPortraitName(rehearsal)}
			title={`La call vera è ${describeDayOffset(rehearsal.date, today)}`}
			description={rehearsal.goal}
			onPress={useRehearsalLinks(rehearsal).openPage}
		/>
	);
}
