export function createApiError(code) {
	return Object.assign(new Error(`Request failed with code ${code}`), { code });
}

/** Returns a promise that never settles. */
export function createPendingPromise() {
	return new Promise(() => {});
}
