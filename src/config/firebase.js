import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

const FUNCTIONS_REGION = 'europe-west8';

export function initializeFirebase({ firebaseOptions, persistence }) {
	const app = initializeApp(firebaseOptions);

	return {
		auth: initializeAuth(app, { persistence }),
		firestore: getFirestore(app),
		functions: getFunctions(app, FUNCTIONS_REGION),
	};
}
