/** The part of expo-secure-store that the app uses, over an AsyncStorage-like `storage`. */
export function createFakeSecureStorage(storage) {
	const getKey = (name) => `dev/secureStorage/${name}`;

	return {
		getItemAsync: (name) => storage.getItem(getKey(name)),
		setItemAsync: (name, value) => storage.setItem(getKey(name), value),
		deleteItemAsync: (name) => storage.removeItem(getKey(name)),
	};
}
