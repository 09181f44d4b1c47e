import { createNamedTimers } from './namedTimers.js';

/**
 * A state is a function `(context, scope, params)` that starts the state's work and returns its event
 * handlers. Leaving the state cancels the timers and promise callbacks registered on `scope`, so a late
 * result never acts on a later state. An event without a handler is ignored.
 * A state calls `scope.enterState` from a handler or a callback, never while it is being entered.
 */
export function createStateMachine({ states, initialState, context }) {
	const { clock, store } = context;
	let currentScope = createScope();
	let handlers = initialState(context, currentScope);

	function createScope() {
		const timers = createNamedTimers(clock);
		const exitActions = [timers.cancelAllTimers];
		let isActive = true;

		function guardCallback(callback) {
			return (value) => {
				if (isActive) {
					store.batchUpdates(() => callback(value));
				}
			};
		}

		return {
			enterState,
			guardCallback,
			hasExited: () => !isActive,
			startTimer: (name, delayMs, callback) => timers.startTimer(name, delayMs, guardCallback(callback)),
			cancelTimer: timers.cancelTimer,
			awaitResult(promise, onResult, onError) {
				promise.then(guardCallback(onResult), onError && guardCallback(onError));
			},
			addExitAction: (action) => exitActions.push(action),
			exitState() {
				isActive = false;
				exitActions.forEach((action) => action());
			},
		};
	}

	function enterState(stateName, params = {}) {
		currentScope.exitState();
		currentScope = createScope();
		store.updateSnapshot({ state: stateName });
		handlers = states[stateName](context, currentScope, params);
	}

	function dispatchEvent(eventName, payload) {
		store.batchUpdates(() => handlers[eventName]?.(payload));
	}

	return { dispatchEvent };
}
