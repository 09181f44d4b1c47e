/** Returns `enqueueTask(runTask)`, which starts `runTask` once every earlier task has settled, and settles as it does. */
export function createSerialQueue() {
	let lastTask = Promise.resolve();

	return function enqueueTask(runTask) {
		lastTask = Promise.allSettled([lastTask]).then(() => runTask());
		return lastTask;
	};
}
