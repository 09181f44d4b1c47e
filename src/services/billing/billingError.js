import { CodedError } from '../../domain/errors.js';

/** `code` is 'store-unavailable' or 'purchase-failed'. */
export class BillingError extends CodedError {
	name = 'BillingError';
}
