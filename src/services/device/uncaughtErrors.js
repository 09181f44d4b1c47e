import { waitForDelay } from '../../domain/time/timeout.js';

const FATAL_REPORT_TIMEOUT_MS = 2000;

/** Passes uncaught exceptions and unhandled promise rejections to `errorReporter`. */
export function reportUncaughtErrors({ clock, errorReporter }) {
	const { ErrorUtils, HermesInternal } = globalThis;
	const defaultHandler = ErrorUtils.getGlobalHandler();

	ErrorUtils.setGlobalHandler(async (error, isFatal) => {
		const report = errorReporter.reportError(error);
		// With isFatal the default handler terminates the process, which would cancel the request.
		if (isFatal) {
			await Promise.race([report, waitForDelay(clock, FATAL_REPORT_TIMEOUT_MS)]);
		}
		defaultHandler(error, isFatal);
	});

	// React Native enables this tracker only in a debug build.
	HermesInternal.enablePromiseRejectionTracker({
		allRejections: true,
		onUnhandled: (_, error) => errorReporter.reportError(error),
	});
}
