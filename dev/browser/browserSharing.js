async function downloadFile({ fileName, mimeType, content }) {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
	link.download = fileName;
	link.click();
	URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would pass to its share sheet. It keeps no files. */
export const browserSharing = {
	shareText: (content) => downloadFile({ fileName: 'sciolto.txt', mimeType: 'text/plain', content }),
	shareFile: downloadFile,
	deleteSharedFiles: async () => {},
};
