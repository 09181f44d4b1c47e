/**
 * Writes to `storage` strictly in order. A write that fails stays first in the queue until the next flush,
 * so a completion marker is never stored before the writes that precede it.
 */
export function createWriteQueue({ storage, onStatusChange }) {
	const pendingWrites = [];
	let hasFailed = false;
	let lastFlush = Promise.resolve();

	function setFailed(nextHasFailed) {
		if (hasFailed !== nextHasFailed) {
			hasFailed = nextHasFailed;
			onStatusChange();
		}
	}

	async function writePending() {
		try {
			while (pendingWrites.length > 0) {
				const { key, value } = pendingWrites[0];
				await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
				pendingWrites.shift();
			}
			setFailed(false);
		} catch {
			setFailed(true);
		}
	}

	function flushWrites() {
		lastFlush = lastFlush.then(writePending);
		return lastFlush;
	}

	return {
		/** A null `value` removes the key. */
		enqueueWrite: (key, value) => pendingWrites.push({ key, value }),
		flushWrites,
		hasFailed: () => hasFailed,
	};
}
