import { sortCalls } from '../debrief/callRecords.js';

/** Returns the focus type that was practised least recently. An abandoned call is not practice. */
export function getSuggestedCallType(focusTypes, calls) {
	const practisedTypes = sortCalls(calls)
		.filter((call) => call.status !== 'abandoned')
		.map((call) => call.callType);

	return [...focusTypes].sort(
		(first, second) => practisedTypes.lastIndexOf(first) - practisedTypes.lastIndexOf(second)
	)[0];
}
