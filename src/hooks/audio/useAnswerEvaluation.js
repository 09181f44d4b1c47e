import { useEntitlement } from '../../context/EntitlementContext.js';
import { useLatestRequest } from '../useLatestRequest.js';

/** Asks the server whether an answer is relevant and correct: useLatestRequest for `evaluateAnswer`. */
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
