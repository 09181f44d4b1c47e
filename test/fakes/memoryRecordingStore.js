/** The file half of a `recordings` service, in memory. */
export function createMemoryRecordingStore() {
	const wavBytesByPath = new Map();

	function listPaths() {
		return [...wavBytesByPath.keys()];
	}

	function listPathsUnder(directoryPath) {
		return listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
	}

	return {
		async saveRecording(path, wavBytes) {
			wavBytesByPath.set(path, wavBytes);
		},
		hasRecording: async (path) => wavBytesByPath.has(path),
		async listEntries(directoryPath) {
			const depth = directoryPath.split('/').length;
			return [...new Set(listPathsUnder(directoryPath).map((path) => path.split('/')[depth]))];
		},
		async deleteDirectory(directoryPath) {
			listPathsUnder(directoryPath).forEach((path) => wavBytesByPath.delete(path));
		},

		listPaths,
		readRecording(path) {
			if (!wavBytesByPath.has(path)) {
				throw new Error(`Recording not found (path: ${path})`);
			}
			return wavBytesByPath.get(path);
		},
	};
}
