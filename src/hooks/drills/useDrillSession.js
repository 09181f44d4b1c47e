import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { createDrillSession } from '../../domain/drills/drillSession.js';
import { markItemPlayed, selectSessionItems } from '../../domain/drills/itemPool.js';
import { getDrillPool } from '../../domain/records/selectors.js';
import { saveDrillPool, saveDrillSession } from '../../services/drills.js';
import { useActivityTimer } from '../useActivityTimer.js';
import { useProfile } from '../useProfile.js';
import { useRecordStore } from '../useRecords.js';

/**
 * Runs sessions of the drill `mode`. `prepareItems` maps the items drawn from the pool to the items shown.
 * A result is `{ isCorrect, latencyMs? }` plus any field that the drill's feedback needs.
 * `result` is null until the current item is graded, and `record` is null until the session is over.
 */
export function useDrillSession(mode, prepareItems = (items) => items) {
	const { clock, random } = useServices();
	const { profile } = useProfile();
	const recordStore = useRecordStore();
	const timer = useActivityTimer();

	function readPoolOptions() {
		return { mode, profile, drillPool: getDrillPool(recordStore, mode) };
	}

	function createState() {
		return {
			id: random.createId(),
			mode,
			startedAt: new Date(clock.now()).toISOString(),
			durationMs: 0,
			items: prepareItems(selectSessionItems({ ...readPoolOptions(), random: random.createNumber })),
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
		if (nextState.results.length > results.length) {
			saveDrillPool({ recordStore, drillPool: markItemPlayed({ ...readPoolOptions(), itemId: item.id }) });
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

	function restartSession() {
		// The time on the summary belongs to neither session.
		timer.consumeElapsedMs();
		setState(createState());
	}

	return {
		items,
		item,
		itemIndex,
		result: results[itemIndex] ?? null,
		missedItems: items.filter((_, index) => results[index]?.isCorrect === false),
		record: item === null ? createDrillSession(state, state.lastResultTimeMs) : null,
		recordResult: (result) => updateState(buildResultFields(result)),
		advanceSession: () => updateState({ itemIndex: itemIndex + 1 }),
		recordResultAndAdvance: (result) =>
			updateState({ ...buildResultFields(result), itemIndex: itemIndex + 1 }),
		restartSession,
	};
}
