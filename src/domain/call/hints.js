import { FALLBACK_HINTS } from '../../../constants/counterpartLines.js';

/** Keeps `hint` and `hintCount` in the snapshot, and dispatches 'hintChanged' when loading starts or ends. */
export function createHints({ requests, turnLog, store, dispatchEvent }) {
	function publishHint(changes) {
		store.batchUpdates(() => {
			store.updateSnapshot(changes);
			dispatchEvent('hintChanged');
		});
	}

	function getFallbackHint() {
		return FALLBACK_HINTS[store.getSnapshot().hintCount % FALLBACK_HINTS.length];
	}

	async function requestHint() {
		if (store.getSnapshot().hint) {
			return;
		}
		const loadingHint = { isLoading: true, text: null };
		publishHint({ hint: loadingHint });

		const text = await requests.requestSuggestion(turnLog.getHistory()).catch(getFallbackHint);
		const { hint, hintCount } = store.getSnapshot();
		if (hint === loadingHint) {
			publishHint({ hint: { isLoading: false, text }, hintCount: hintCount + 1 });
		}
	}

	/** A hint that is still loading is neither shown nor counted. */
	function clearHint() {
		store.updateSnapshot({ hint: null });
	}

	return { requestHint, clearHint };
}
