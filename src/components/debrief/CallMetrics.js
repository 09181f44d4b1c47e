import { findPreviousScoredCall } from '../../domain/debrief/callRecords.js';
import { hasEnoughWords } from '../../domain/debrief/score.js';
import { listCalls } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';
import MetricsCard from '../metrics/MetricsCard.js';

/** A call with too few words is not compared, because silence would show as fewer hesitations. */
export default function CallMetrics({ call }) {
	const calls = useRecords(listCalls);
	const previousCall = hasEnoughWords(call.metrics) ? findPreviousScoredCall(calls, call) : null;

	return <MetricsCard metrics={call.metrics} previousMetrics={previousCall?.metrics} />;
}
