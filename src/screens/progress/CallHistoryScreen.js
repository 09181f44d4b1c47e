import { useMemo } from 'react';
import { SectionList } from 'react-native';
import CallHistoryRow from '../../components/progress/CallHistoryRow.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import TopBar from '../../components/ui/TopBar.js';
import { sortCalls } from '../../domain/debrief/callRecords.js';
import { groupCallsByDate } from '../../domain/progress/period.js';
import { listCalls } from '../../domain/records/selectors.js';
import { useBottomInset } from '../../hooks/ui/useLayout.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import { SPACING } from '../../styles/tokens.js';
import { formatRelativeDate } from '../../utils/formatDate.js';

// SectionList counts each section's header and footer as items, so its default of 10 fills half a screen.
const INITIAL_ITEM_COUNT = 24;
// In screen heights. The default of 21 keeps about 200 rows mounted.
const LIST_WINDOW_SIZE = 7;

function buildSections(callRecords) {
	return groupCallsByDate(sortCalls(callRecords).reverse()).map((group) => ({
		key: group.date,
		data: group.callRecords,
	}));
}

function renderCall({ item, index, section }) {
	return <CallHistoryRow callRecord={item} index={index} itemCount={section.data.length} />;
}

export default function CallHistoryScreen() {
	const styles = useProgressStyles();
	const today = useToday();
	const bottomInset = useBottomInset();
	const callRecords = useRecords(listCalls);
	const sections = useMemo(() => buildSections(callRecords), [callRecords]);

	return (
		<ScreenFrame header={<TopBar title="Le tue call" />}>
			<SectionList
				sections={sections}
				renderItem={renderCall}
				renderSectionHeader={({ section }) => (
					<GroupTitle title={formatRelativeDate(section.key, today)} style={styles.historyDate} />
				)}
				initialNumToRender={INITIAL_ITEM_COUNT}
				windowSize={LIST_WINDOW_SIZE}
				stickySectionHeadersEnabled={false}
				contentContainerStyle={[styles.historyList, { paddingBottom: bottomInset + SPACING.page }]}
			/>
		</ScreenFrame>
	);
}
