import { createFaultyTransport } from './faultyTransport.js';

/** Wraps a `backup` service so that its requests fail offline, or as `setFault(methodName, fault)` says. */
export function createFaultyBackup({ backup, clock, network }) {
	const { callFunction, setFault } = createFaultyTransport({
		callFunction: (methodName, request) => backup[methodName](request),
		clock,
		network,
	});

	return {
		...backup,
		readRevision: (request) => callFunction('readRevision', request),
		commitChanges: (request) => callFunction('commitChanges', request),
		listDocuments: (request) => callFunction('listDocuments', request),
		setFault,
	};
}
