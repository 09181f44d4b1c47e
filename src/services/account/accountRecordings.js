/** `recordings`, except that it saves nothing once `store` is closed: a late file would outlive a deletion. */
export function createAccountRecordings({ recordings, store }) {
	const accountRecordings = Object.create(recordings);

	accountRecordings.saveRecording = async (path, wavBytes) => {
		if (store.isClosed()) {
			throw new Error(`The account is closed (path: ${path})`);
		}
		await recordings.saveRecording(path, wavBytes);
	};
	return accountRecordings;
}
