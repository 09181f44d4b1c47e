import { isNetworkFailure } from '../domain/errors.js';

const MAX_REPORTS_PER_LAUNCH = 20;
const MAX_FRAME_COUNT = 30;
const IDENTIFIER_PATTERN = /^[\w./-]{1,80}$/;
const FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;
const EXPECTED_CODES = ['account-not-found', 'connection-closed', 'consent-required'];

function isExpectedError(error) {
	// Our server logs its own faults, but not an invalid request, which is the app's.
	if (error.details?.reason) {
		return error.details.reason !== 'invalidInput';
	}
	return isNetworkFailure(error) || EXPECTED_CODES.includes(error.code);
}

function parseIdentifier(value) {
	const text = String(value ?? '');
	return IDENTIFIER_PATTERN.test(text) ? text : null;
}

// A stack starts with `error.message`, which can quote what the user said or typed.
function getStackFrames({ stack, message }) {
	return String(stack)
		.replace(message, '')
		.split('\n')
		.filter((line) => FRAME_PATTERN.test(line))
		.slice(0, MAX_FRAME_COUNT)
		.join('\n');
}

/** Sends an unexpected error's name, code and stack frames to the server's log, once a launch. It never sends the message. */
export function createErrorReporter({ api, appVersion, platform }) {
	const sentReports = new Set();

	return {
		/** Never rejects: a report that fails is sent again when its error recurs. */
		async reportError(thrownValue) {
			const error = Object(thrownValue);
			if (isExpectedError(error)) {
				return;
			}
			const report = {
				name: parseIdentifier(error.name) ?? 'UnknownError',
				code: parseIdentifier(error.code),
				stack: getStackFrames(error),
				appVersion,
				platform,
			};
			const reportKey = JSON.stringify(report);
			if (!sentReports.has(reportKey) && sentReports.size < MAX_REPORTS_PER_LAUNCH) {
				sentReports.add(reportKey);
				await api.reportError(report).catch(() => sentReports.delete(reportKey));
			}
		},
	};
}
