import { useEffect, useState } from 'react';
import { useEntitlement } from '../context/EntitlementContext.js';
import { cleanFieldText, validateMaxLength } from '../domain/text/lengthValidation.js';
import { describeRequestError } from '../utils/errorMessages.js';
import { useLatestRequest } from './useLatestRequest.js';

// The limits of the `translateText` callable.
const MAX_TEXT_LENGTHS = { en: 200, it: 1000 };
const MAX_CONTEXT_LENGTH = 1500;

/**
 * Translates to `targetLanguage`, 'en' or 'it'. `result` is null or `{ text, translation, example }`, where
 * `example` can be null. A newer request, `clearTranslation` or unmounting discards a pending one.
 */
export function useTranslation(targetLanguage) {
	const { paidApi } = useEntitlement();
	const [lengthErrorMessage, setLengthErrorMessage] = useState(null);
	const { status, response, error, startRequest, clearRequest } = useLatestRequest(async (request) => ({
		text: request.text,
		...(await paidApi.translateText(request)),
	}));

	useEffect(() => clearRequest, [clearRequest]);

	function clearTranslation() {
		setLengthErrorMessage(null);
		clearRequest();
	}

	/** Resolves with `result`, or with null when `text` is too long or the request failed or was discarded. */
	async function requestTranslation(text, context = '') {
		const cleanText = cleanFieldText(text);
		const errorMessage = validateMaxLength(cleanText, MAX_TEXT_LENGTHS[targetLanguage]);
		setLengthErrorMessage(errorMessage);
		if (errorMessage) {
			clearRequest();
			return null;
		}
		return startRequest({ text: cleanText, targetLanguage, context: context.slice(0, MAX_CONTEXT_LENGTH) });
	}

	return {
		result: response,
		isPending: status === 'pending',
		errorMessage: error ? describeRequestError(error) : lengthErrorMessage,
		requestTranslation,
		clearTranslation,
	};
}
