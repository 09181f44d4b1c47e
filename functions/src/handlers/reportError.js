import { z } from 'zod';

const MAX_STACK_LENGTH = 12_000;
const ERROR_EVENT_TYPE = 'type.googleapis.com/google.devtools.clouderrorreporting.v1beta1.ReportedErrorEvent';
// Hermes and V8 print "at name (location)" or "at location". No other line is logged, since it could be a message.
const FRAME_PATTERN = /^at (?:(?:async |new )?\S+ \((?:address at )?\S+\)|\S+:\d+:\d+)$/;
// The bundle's directory differs for each iOS installation, which would split one error into many groups.
const LOCATION_PREFIX_PATTERN = /address at |(?<=[ (])[^\s(]*\//g;

const identifierSchema = z.string().regex(/^[\w./+-]{1,80}$/);

function formatStackTrace({ name, code, stack }) {
	const frames = stack
		.split('\n')
		.map((line) => line.trim())
		.filter((line) => FRAME_PATTERN.test(line))
		.map((frame) => `    ${frame.replace(LOCATION_PREFIX_PATTERN, '')}`);
	return [`${name}: ${code ?? 'no code'}`, ...frames].join('\n');
}

export const reportError = {
	runtimeOptions: { timeoutSeconds: 20, maxInstances: 1 },
	// Open to signed-out callers, because launch and sign-in can fail too.
	authorizeRequest: () => {},
	inputSchema: z.object({
		name: identifierSchema,
		code: identifierSchema.nullish(),
		stack: z.string().max(MAX_STACK_LENGTH),
		appVersion: identifierSchema,
		platform: z.enum(['android', 'ios', 'web']),
	}),
	getUsage: () => ({ errorReports: 1 }),

	handleRequest(report, { logger }) {
		logger.write({
			severity: 'ERROR',
			'@type': ERROR_EVENT_TYPE,
			message: formatStackTrace(report),
			serviceContext: { service: `sciolto-${report.platform}`, version: report.appVersion },
			// Error Reporting needs a location for a report that has no frames.
			context: { reportLocation: { functionName: report.name } },
		});
		return {};
	},
};
