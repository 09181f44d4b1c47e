import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSharing } from '../../src/services/device/sharing.js';

// expo-file-system runs over the in-memory native module that it ships for jest-expo.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'frasi.csv', mimeType: 'text/csv', content: 'Perché;Why' };

let sharing;

beforeEach(async () => {
	shareAsync.mockReset();
	sharing = createSharing();
	await sharing.deleteSharedFiles();
});

function getSharedFile() {
	return new File(shareAsync.mock.lastCall[0]);
}

describe('shareText', () => {
	it('opens the share sheet with the text', async () => {
		const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

		await sharing.shareText('Codice');

		expect(share).toHaveBeenCalledWith({ message: 'Codice' });
	});
});

describe('shareFile', () => {
	it('opens the share sheet with a file in the cache and its type', async () => {
		await sharing.shareFile(CSV_FILE);

		const expectedUri = new File(Paths.cache, 'exports', 'frasi.csv').uri;
		expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'text/csv' });
	});

	it('leaves the content readable after the sheet has closed', async () => {
		await sharing.shareFile(CSV_FILE);

		expect(await getSharedFile().text()).toBe('Perché;Why');
	});

	it('replaces an earlier file of the same name', async () => {
		await sharing.shareFile(CSV_FILE);

		await sharing.shareFile({ ...CSV_FILE, content: 'Sì' });

		expect(await getSharedFile().text()).toBe('Sì');
	});

	it('rejects when the sheet cannot open', async () => {
		shareAsync.mockRejectedValue(new Error('No activity'));

		await expect(sharing.shareFile(CSV_FILE)).rejects.toThrow('No activity');
	});
});

describe('deleteSharedFiles', () => {
	it('deletes the shared files with their directory', async () => {
		await sharing.shareFile(CSV_FILE);

		await sharing.deleteSharedFiles();

		expect(getSharedFile().exists).toBe(false);
		expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
	});

	it('succeeds when nothing was shared', async () => {
		await expect(sharing.deleteSharedFiles()).resolves.toBeUndefined();
	});
});
