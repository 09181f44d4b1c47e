import { useState } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { fetchRehearsalScenario, fetchScenario } from '../../services/scenarios.js';
import { useAsyncValue } from '../useAsyncValue.js';
import { useRecordStore } from '../useRecords.js';

/** Loads the scenario of `rehearsalId`, or generates one for `callType`. */
export function useScenario({ callType, rehearsalId }) {
	const { clock } = useServices();
	const { paidApi: api } = useEntitlement();
	const recordStore = useRecordStore();
	const [skippedTitles, setSkippedTitles] = useState([]);
	const {
		value: scenario,
		isLoading,
		error,
		reloadValue,
	} = useAsyncValue(() =>
		rehearsalId
			? fetchRehearsalScenario({ api, recordStore, clock, rehearsalId })
			: fetchScenario({ api, recordStore, clock, callType, skippedTitles })
	);

	function skipScenario() {
		setSkippedTitles([...skippedTitles, scenario.title]);
		reloadValue();
	}

	return { scenario, isLoading, error, retryRequest: reloadValue, skipScenario };
}
