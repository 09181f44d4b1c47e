import {
	buildAudio,
	buildDebriefRequest,
	buildReportRequest,
	buildSandboxReceipt,
	buildScenarioRequest,
	buildTurnRequest,
	buildTurns,
} from '../functions/support/requestBuilders.js';
import {
	callFunction,
	connectAdminFirestore,
	createSubscriber,
	createUser,
} from './support/emulatorClient.js';

const { firestore, disconnect } = connectAdminFirestore();

/** Searches every root collection and everything under the user, so that it also finds a new location. */
async function listPathsWithUid(uid) {
	const rootCollections = await firestore.listCollections();
	const userCollections = await firestore.doc(`users/${uid}`).listCollections();
	const snapshots = await Promise.all(
		[...rootCollections, ...userCollections].map((collection) => collection.get())
	);
	return snapshots
		.flatMap((snapshot) => snapshot.docs)
		.filter((document) => JSON.stringify([document.ref.path, document.data()]).includes(uid))
		.map((document) => document.ref.path);
}

afterAll(disconnect);

describe('the callables on the emulators', () => {
	it('take a subscriber from a scenario to a debrief', async () => {
		const user = await createSubscriber();

		const scenario = await user.callFunction('generateScenario', buildScenarioRequest());
		const greeting = await user.callFunction('nextTurn', buildTurnRequest({ scenario, history: [] }));
		const answer = await user.callFunction('transcribe', {
			audio: buildAudio({ text: 'I am agree with you.' }),
		});
		const debrief = await user.callFunction(
			'buildDebrief',
			buildDebriefRequest({ scenario, turns: buildTurns(greeting.text, answer.text) })
		);

		expect(debrief.mistakes).toMatchObject([
			{ native: 'I agree with you.', contextLine: 'Hello, Sam Whitfield speaking.' },
		]);
	});

	it('store a text with an unpaired surrogate', async () => {
		const user = await createUser();

		await user.callFunction('reportContent', buildReportRequest({ comment: 'Rude \ud83d' }));

		const { docs } = await firestore.collection(`users/${user.uid}/reports`).get();
		expect(docs[0].get('comment')).toBe('Rude \ufffd');
	});

	it('reject a request without an ID token', async () => {
		await expect(callFunction('nextTurn', buildTurnRequest())).rejects.toMatchObject({
			status: 'UNAUTHENTICATED',
		});
	});

	it('reject a user without an entitlement', async () => {
		const user = await createUser();

		await expect(user.callFunction('suggestReply', buildTurnRequest())).rejects.toMatchObject({
			status: 'PERMISSION_DENIED',
		});
	});

	it('send the details of an error', async () => {
		await expect(callFunction('createSignInToken', { accountKey: 'short' })).rejects.toMatchObject({
			status: 'INVALID_ARGUMENT',
			details: { reason: 'invalidInput', field: 'accountKey' },
		});
	});

	it('recover an existing account from its key', async () => {
		const { accountKey, uid } = await createUser();

		expect(await callFunction('createSignInToken', { accountKey, mustExist: true })).toMatchObject({ uid });
	});

	it('bind a receipt that two users send at once to one of them', async () => {
		const users = await Promise.all([createUser(), createUser()]);
		const receipt = buildSandboxReceipt();

		const results = await Promise.allSettled(
			users.map((user) => user.callFunction('verifyEntitlement', { receipt }))
		);

		expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
	});
});

describe('deleteAllData on the emulators', () => {
	it('leaves no document that mentions the uid', async () => {
		const user = await createSubscriber();
		await user.callFunction('generateScenario', buildScenarioRequest());
		await user.callFunction('buildDebrief', buildDebriefRequest());
		await user.callFunction('reportContent', buildReportRequest());
		await firestore.doc(`users/${user.uid}/calls/call-1`).set({ version: 1, json: '{}' });
		expect(await listPathsWithUid(user.uid)).toHaveLength(7);

		await user.callFunction('deleteAllData');

		expect(await listPathsWithUid(user.uid)).toEqual([]);
	});

	it('deletes the Auth user', async () => {
		const user = await createUser();

		await user.callFunction('deleteAllData');

		await expect(
			callFunction('createSignInToken', { accountKey: user.accountKey, mustExist: true })
		).rejects.toMatchObject({ status: 'NOT_FOUND' });
	});

	it('succeeds when it is retried', async () => {
		const user = await createSubscriber();
		await user.callFunction('deleteAllData');

		expect(await user.callFunction('deleteAllData')).toBeNull();
	});
});
