import { getRandomValues, randomUUID } from 'expo-crypto';

export const systemRandom = {
	createId: randomUUID,
	/** Cryptographically secure. */
	createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
	/** From 0 up to 1, for shuffling. */
	createNumber: Math.random,
};
