export function createFakeSharing() {
	const sharedTexts = [];
	const sharedFiles = [];

	return {
		async shareText(text) {
			sharedTexts.push(text);
		},
		async shareFile(file) {
			sharedFiles.push(file);
		},
		async deleteSharedFiles() {
			sharedFiles.length = 0;
		},

		sharedTexts,
		sharedFiles,
	};
}
