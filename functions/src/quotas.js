import { getUserDocumentPath } from './documentPaths.js';
import { ServiceError } from './errors.js';
import { computeSha256 } from './sha256.js';
import { HOUR_MS } from './timeUnits.js';

const USAGE_RETENTION_MS = 48 * HOUR_MS;
// Quotas reset at midnight in the users' time zone. The sv-SE locale formats a date as YYYY-MM-DD.
const QUOTA_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Rome' });

// The reasons of failures for which no provider charges.
const UNBILLED_REASONS = ['upstreamOutage', 'providerRejection', 'invalidConfiguration'];

/**
 * Each factor exceeds what a 12-minute call can use, so `calls` is the first limit that calls reach. The worst case
 * is halting speech: every silence requests a speculative reply and uploads the current segment again.
 */
function buildSubscriptionLimits(calls) {
	return {
		calls,
		scenarios: calls * 3,
		turnRequests: calls * 1500,
		hints: calls * 600,
		callAudioSeconds: calls * 6000,
		debriefs: calls * 5,
		translations: calls * 150,
		evaluations: calls * 30,
		practiceAudioSeconds: calls * 240,
	};
}

const PAID_LIMITS = buildSubscriptionLimits(30);
const STORE_SANDBOX_LIMITS = buildSubscriptionLimits(8);
const ACCOUNT_LIMITS = { reports: 20 };
// Shared by all callers, since a signed-out one has no identity.
const PROJECT_LIMITS = { errorReports: 5000 };

/** A subscription's usage document holds no uid, so neither a transfer nor a deletion resets it. */
function selectQuota(usage, { uid, entitlement, clock }) {
	const date = QUOTA_DATE_FORMAT.format(clock.now());
	const [quotaName] = Object.keys(usage);
	if (quotaName in PROJECT_LIMITS) {
		return { path: `usage/project_${date}`, limits: PROJECT_LIMITS };
	}
	if (quotaName in ACCOUNT_LIMITS) {
		return { path: getUserDocumentPath(uid, 'usage', date), limits: ACCOUNT_LIMITS };
	}
	return {
		path: `usage/${computeSha256(entitlement.subscriptionPath)}_${date}`,
		limits: entitlement.isSandbox ? STORE_SANDBOX_LIMITS : PAID_LIMITS,
	};
}

function negateAmounts(usage) {
	return Object.fromEntries(Object.entries(usage).map(([quota, amount]) => [quota, -amount]));
}

/**
 * Adds `usage` ({ quota: amount }) to today's totals and runs `operation`. A refused request and an unbilled
 * failure are not counted. Any other failure counts as a request, but never as a call.
 */
export async function runWithinQuota(usage, context, operation) {
	const { database, clock } = context;
	const { path, limits } = selectQuota(usage, context);
	const deleteAt = new Date(clock.now() + USAGE_RETENTION_MS);
	const addUsage = (amounts) => database.incrementFields(path, amounts, { deleteAt });

	// Incrementing before reading keeps concurrent requests within the limit without a transaction's lock.
	await addUsage(usage);
	const totals = await database.getDocument(path);
	const quota = Object.keys(usage).find((name) => totals[name] > limits[name]);
	if (quota) {
		await addUsage(negateAmounts(usage));
		throw new ServiceError('resource-exhausted', `Daily quota ${quota} (${limits[quota]}) is exhausted`, {
			quota,
		});
	}

	try {
		return await operation();
	} catch (error) {
		if (UNBILLED_REASONS.includes(error.details?.reason)) {
			await addUsage(negateAmounts(usage));
		} else if (usage.calls) {
			await addUsage({ calls: -usage.calls });
		}
		throw error;
	}
}
