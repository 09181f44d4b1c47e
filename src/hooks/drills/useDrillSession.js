import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { createDrillSession } from '../../domain/drills/drillSession.js';
import { drawDrillItems, saveDrillSession, saveItemResult } from '../../services/drills.js';
import { useActivityTimer } from '../useActivityTimer.js';
import { useRecordStore } from '../useRecords.js';

/**
 * Runs sessions of the drill `mode`. `prepareItems` maps the items drawn from the pool to the items shown.
 * A result is `{ isCorrect, latencyMs?, contrastId? }` plus any field that the drill's feedback needs.
 * `result` is null until the current item is graded, and `drillSession` is null until the session is over.
 */
export function useDrillSession(mode, prepareItems = (items) => items) {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();
	const timer = useActivityTimer();

	function createState() {
		return {
			id: random.createId(),
			mode,
			startedAt: new Date(clock.now()).toISOString(),
			durationMs: 0,
			items: prepareItems(drawDrillItems({ recordStore, random, mode })),
			itemIndex: 0,
			results: [],
			lastResultTimeMs: null,
		};
	}

	const [state, setState] = useState(createState);
	const { items, itemIndex, results } = state;
	const item = items[itemIndex] ?? null;

	function updateState(changedFields) {
		const nextState = { ...state, ...changedFields, durationMs: state.durationMs + timer.consumeElapsedMs() };
		// The pool takes only an item's first result, so an item that needed a retry is drawn again.
		if (nextState.results.length > results.length) {
			saveItemResult({
				recordStore,
				mode,
				itemId: item.id,
				isCorrect: nextState.results[itemIndex].isCorrect,
			});
		}
		// Stored with each result, so that the time of an unfinished session counts for the daily goal.
		if (nextState.results.length > 0) {
			saveDrillSession({
				recordStore,
				drillSession: createDrillSession(nextState, nextState.lastResultTimeMs),
			});
		}
		setState(nextState);
	}

	function buildResultFields(result) {
		return { results: [...results.slice(0, itemIndex), result], lastResultTimeMs: clock.now() };
	}

	function restartDrill() {
		// The time on the summary belongs to neither session.
		timer.consumeElapsedMs();
		setState(createState());
	}

	return {
		items,
		item,
		itemIndex,
		result: results[itemIndex] ?? null,
		results,
		drillSession: item === null ? createDrillSession(state, state.lastResultTimeMs) : null,
		recordResult: (result) => updateState(buildResultFields(result)),
		advanceDrill: () => updateState({ itemIndex: itemIndex + 1 }),
		recordSelfCheck: (result) =>
			updateState({ ...buildResultFields({ ...result, isSelfChecked: true }), itemIndex: itemIndex + 1 }),
		restartDrill,
	};
}
