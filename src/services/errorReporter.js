const MAX_REPORTS_PER_LAUNCH = 20;
const MAX_FRAME_COUNT = 30;
const IDENTIFIER_PATTERN = /^[\w./-]{1,80}$/;
const FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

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

/** Sends an error's name, code and stack frames to the server's log, once a launch. It never sends the message. */
export function createErrorReporter({ api, appVersion, platform }) {
	const sentReports = new Set();

	return {
		/** Never rejects: a report that cannot be sent is dropped. */
		async reportError(thrownValue) {
			const error = Object(thrownValue);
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
				await Promise.allSettled([api.reportError(report)]);
			}
		},
	};
}
