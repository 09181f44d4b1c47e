import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { getLocalTime } from '../../domain/time/localDate.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroupItem from '../ui/ListGroupItem.js';
import ListRow from '../ui/ListRow.js';
import CallStatus from './CallStatus.js';

/** "09:12 · 4 min · Livello 4", with no line break inside a part */
function describeCall({ startedAt, durationSec, difficulty }) {
	const startTime = getLocalTime(startedAt);
	const duration = durationSec < 60 ? `${durationSec}\u00A0s` : `${Math.floor(durationSec / 60)}\u00A0min`;
	return `${startTime} · ${duration} · Livello\u00A0${difficulty}`;
}

function CallHistoryRow({ call, index, itemCount }) {
	const navigation = useNavigation();
	const isCompactLayout = useIsCompactLayout();
	const { icon, tone } = CALL_TYPES[call.callType];
	const status = <CallStatus call={call} />;
	// In a compact layout, only a score is narrow enough for a column of its own.
	const hasStatusColumn = !isCompactLayout || call.status === 'done';

	return (
		<ListGroupItem index={index} itemCount={itemCount}>
			<ListRow
				leading={<IconBadge icon={icon} tone={tone} size={isCompactLayout ? 32 : undefined} />}
				title={call.title}
				titleTag={!hasStatusColumn && status}
				description={describeCall(call)}
				trailing={hasStatusColumn && status}
				onPress={() => navigation.navigate('Debrief', { callId: call.id })}
			/>
		</ListGroupItem>
	);
}

export default memo(CallHistoryRow);
