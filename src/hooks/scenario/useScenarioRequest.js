import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useLatestRequest } from '../useLatestRequest.js';
import { useRecordStore } from '../useRecords.js';

/**
 * useLatestRequest for `fetchScenario` or `fetchRehearsalScenario`. Closing the screen discards a pending request.
 * A finished one is cleared when the user returns, so that its view stays during the transition to the next screen.
 */
export function useScenarioRequest(fetchScenario) {
	const { clock } = useServices();
	const { paidApi } = useEntitlement();
	const recordStore = useRecordStore();
	const request = useLatestRequest((options) =>
		fetchScenario({ api: paidApi, recordStore, clock, ...options })
	);
	const { clearRequest } = request;

	useFocusEffect(clearRequest);
	useEffect(() => clearRequest, [clearRequest]);

	return request;
}
