/** `code` is 'store-unavailable' or 'purchase-failed'. */
export class BillingError extends Error {
	name = 'BillingError';

	constructor(code, message, options) {
		super(message, options);
		this.code = code;
	}
}
