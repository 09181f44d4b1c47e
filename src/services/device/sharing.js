import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export function createSharing() {
	const exportDirectory = new Directory(Paths.cache, 'exports');

	return {
		shareText: (text) => Share.share({ message: text }),
		// The file stays in the cache, because on Android the receiving app reads it after the sheet has closed.
		async shareFile({ fileName, mimeType, content }) {
			const file = new File(exportDirectory, fileName);
			file.create({ intermediates: true, overwrite: true });
			file.write(content);
			await shareAsync(file.uri, { mimeType });
		},
		async deleteSharedFiles() {
			if (exportDirectory.exists) {
				exportDirectory.delete();
			}
		},
	};
}
