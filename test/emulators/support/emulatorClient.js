import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/emulatorConfig.js';
import { buildSandboxReceipt } from '../../functions/support/requestBuilders.js';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/europe-west8`;
const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

// Without these variables the Admin SDK would connect to Google's servers.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
	throw new Error('The emulator host variables are not set: use `npm test` or `npm run bench:server`');
}

async function postJson(url, body, headers) {
	const response = await fetch(url, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json', ...headers },
		body: JSON.stringify(body),
	});
	const { error, ...fields } = await response.json();
	if (error) {
		throw Object.assign(new Error(error.message), error);
	}
	return fields;
}

/** Calls over the callable HTTP protocol. Rejects with an Error that has `status` and `details`. */
export async function callFunction(name, data = null, idToken = null) {
	const { result } = await postJson(
		`${FUNCTIONS_URL}/${name}`,
		{ data },
		idToken && { Authorization: `Bearer ${idToken}` }
	);
	return result;
}

export async function createUser() {
	const accountKey = randomBytes(16).toString('hex');
	const { token, uid } = await callFunction('createSignInToken', { accountKey });
	const { idToken } = await postJson(`${AUTH_URL}/accounts:signInWithCustomToken?key=emulator`, {
		token,
		returnSecureToken: true,
	});
	return { uid, accountKey, callFunction: (name, data) => callFunction(name, data, idToken) };
}

export async function createSubscriber() {
	const user = await createUser();
	await user.callFunction('verifyEntitlement', { receipt: buildSandboxReceipt() });
	return user;
}

export function connectAdminFirestore() {
	const app = initializeApp({ projectId: PROJECT_ID }, 'emulator-client');
	return { firestore: getFirestore(app), disconnect: () => deleteApp(app) };
}
