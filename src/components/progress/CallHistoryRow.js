import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CALL_OUTCOMES } from '../../../constants/callOutcomes.js';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { getLocalTime } from '../../domain/time/localDate.js';
import { useHasLargeText, useIsNarrowLayout } from '../../hooks/ui/useLayout.js';
import AppText from '../ui/AppText.js';
import ListGroupItem from '../ui/ListGroupItem.js';
import ListRow from '../ui/ListRow.js';
import ScoreBadge from '../ui/ScoreBadge.js';
import CallAvatar from './CallAvatar.js';

/** "09:12 · 4 min · Livello 4", with no line break inside a part */
function describeCall({ startedAt, durationSec, difficulty }) {
	const startTime = getLocalTime(startedAt);
	const duration = durationSec < 60 ? `${durationSec}\u00A0s` : `${Math.floor(durationSec / 60)}\u00A0min`;
	return `${startTime} · ${duration} · Livello\u00A0${difficulty}`;
}

/** Returns `{ label, tone }`, or null for a debriefed call whose `outcome` is unknown. */
function getCallResult(callRecord, debriefRequest) {
	if (callRecord.status === 'done') {
		return CALL_OUTCOMES[callRecord.outcome] ?? null;
	}
	if (debriefRequest?.isPending) {
		return { label: 'In analisi', tone: 'violet' };
	}
	if (isAwaitingDebrief(callRecord)) {
		return {
			label: debriefRequest?.error ? 'Analisi non riuscita: riprova' : 'Da analizzare',
			tone: 'warning',
		};
	}
	return { label: callRecord.status === 'abandoned' ? 'Troppo breve' : 'Interrotta', tone: 'neutral' };
}

function CallHistoryRow({ callRecord, index, itemCount }) {
	const navigation = useNavigation();
	const hasLargeText = useHasLargeText();
	const badgeSize = useIsNarrowLayout() ? 36 : 44;
	const result = getCallResult(callRecord, useDebriefRequests().requestsByCallId[callRecord.id]);

	return (
		<ListGroupItem index={index} itemCount={itemCount}>
			<ListRow
				leading={!hasLargeText && <CallAvatar callRecord={callRecord} size={badgeSize} />}
				title={callRecord.title}
				description={result?.label}
				descriptionColor={result?.tone}
				trailing={
					callRecord.status === 'done' ? <ScoreBadge score={callRecord.score} size={badgeSize} /> : null
				}
				onPress={() => navigation.navigate('Debrief', { callId: callRecord.id })}
			>
				<AppText variant="caption" color="textMuted">
					{describeCall(callRecord)}
				</AppText>
			</ListRow>
		</ListGroupItem>
	);
}

export default memo(CallHistoryRow);
