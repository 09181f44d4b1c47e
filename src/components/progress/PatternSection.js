import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import { getRepeatedPatterns } from '../../domain/progress/patternHistory.js';
import { describePatternFrequency, describePatternRecency } from '../../utils/progressMessages.js';
import AppButton from '../ui/AppButton.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionTitle from '../ui/SectionTitle.js';
import PatternRow from './PatternRow.js';

const COLLAPSED_ROW_COUNT = 3;

function PatternList({ histories, describeHistory }) {
	const navigation = useNavigation();
	const [isExpanded, setIsExpanded] = useState(false);
	const visibleHistories = isExpanded ? histories : histories.slice(0, COLLAPSED_ROW_COUNT);

	return (
		<ListGroup>
			{visibleHistories.map((history) => (
				<PatternRow
					key={history.patternId}
					history={history}
					title={MISTAKE_PATTERNS[history.patternId].label}
					description={describeHistory(history)}
					onPress={() => navigation.navigate('MistakePattern', { patternId: history.patternId })}
				/>
			))}
			{visibleHistories.length < histories.length && (
				<AppButton
					label={`Mostra tutti e ${histories.length}`}
					variant="text"
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</ListGroup>
	);
}

export default function PatternSection({ callRecords, today }) {
	const { recurring, stopped } = useMemo(() => getRepeatedPatterns(callRecords, today), [callRecords, today]);

	return (
		<>
			<SectionTitle title="Gli errori che tornano" />
			{recurring.length > 0 ? (
				<PatternList histories={recurring} describeHistory={describePatternFrequency} />
			) : (
				<ListGroup>
					<ListRow
						leading={<IconBadge icon="search" />}
						title="Per ora non ne vediamo"
						description="Se lo stesso tipo di errore torna in due call, qui trovi la regola e le tue frasi."
					/>
				</ListGroup>
			)}
			{stopped.length > 0 && (
				<>
					<SectionTitle title="Gli errori che stai superando" />
					<PatternList histories={stopped} describeHistory={describePatternRecency} />
				</>
			)}
		</>
	);
}
