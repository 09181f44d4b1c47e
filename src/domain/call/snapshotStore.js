import { createEmitter } from '../events/emitter.js';

/** Holds an immutable snapshot, which is replaced only when one of its fields changes. */
export function createSnapshotStore(initialSnapshot) {
	const emitter = createEmitter();
	let snapshot = initialSnapshot;
	let emittedSnapshot = initialSnapshot;
	let batchDepth = 0;

	/** Notifies subscribers once, after `callback`, so that none sees or interrupts half a transition. */
	function batchUpdates(callback) {
		batchDepth += 1;
		try {
			callback();
		} finally {
			batchDepth -= 1;
		}
		if (batchDepth === 0 && snapshot !== emittedSnapshot) {
			emittedSnapshot = snapshot;
			emitter.emit(snapshot);
		}
	}

	function updateSnapshot(changes) {
		if (Object.keys(changes).some((key) => changes[key] !== snapshot[key])) {
			batchUpdates(() => {
				snapshot = { ...snapshot, ...changes };
			});
		}
	}

	return { getSnapshot: () => snapshot, subscribe: emitter.subscribe, updateSnapshot, batchUpdates };
}
