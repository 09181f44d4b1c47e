import { useEntitlement } from '../../context/EntitlementContext.js';
import { useLatestRequest } from '../useLatestRequest.js';

/** useLatestRequest for `evaluateAnswer`, which says whether an answer is relevant and correct. */
export function useAnswerEvaluation() {
	const { paidApi } = useEntitlement();
	const { status, response, error, startRequest, clearRequest } = useLatestRequest(paidApi.evaluateAnswer);

	return {
		status,
		evaluation: response,
		error,
		requestEvaluation: startRequest,
		clearEvaluation: clearRequest,
	};
}
