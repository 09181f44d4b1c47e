/** The part of AsyncStorage that the app uses. */
export function createInMemoryStorage() {
	const valuesByKey = new Map();
	let isFull = false;

	async function setItem(key, value) {
		if (isFull) {
			throw new Error(`The storage is full (key: ${key})`);
		}
		valuesByKey.set(key, value);
	}

	return {
		getAllKeys: async () => [...valuesByKey.keys()],
		getItem: async (key) => valuesByKey.get(key) ?? null,
		multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
		setItem,
		async multiSet(keyValuePairs) {
			await Promise.all(keyValuePairs.map(([key, value]) => setItem(key, value)));
		},
		async removeItem(key) {
			valuesByKey.delete(key);
		},
		async multiRemove(keys) {
			keys.forEach((key) => valuesByKey.delete(key));
		},

		setFull(nextIsFull) {
			isFull = nextIsFull;
		},
	};
}
