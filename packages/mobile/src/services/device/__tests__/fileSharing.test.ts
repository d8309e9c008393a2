import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../../types';
import { deviceFileSharing } from '../fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JSON_FILE: SharedFile = { name: 'chipmark.json', mimeType: 'application/json', content: '{}' };
const CSV_FILE: SharedFile = { name: 'chipmark.csv', mimeType: 'text/csv', content: 'club' };

function getLastSharedFile() {
    const [uri] = jest.mocked(shareAsync).mock.lastCall!;
    return new File(uri);
}

function listFileNames(directory: Directory): string[] {
    return directory.list().flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

beforeEach(() => {
    jest.mocked(shareAsync).mockReset();
    Paths.cache.list().forEach((entry) => entry.delete());
});

it('shares a file with the given name', async () => {
    await deviceFileSharing.shareFile({ ...JSON_FILE, name: 'chipmark-2027-01-09.json' });

    expect(getLastSharedFile().name).toBe('chipmark-2027-01-09.json');
});

it('shares a file with the given content', async () => {
    await deviceFileSharing.shareFile({ ...CSV_FILE, content: 'club\r\nŽelezo 7' });

    expect(await getLastSharedFile().text()).toBe('club\r\nŽelezo 7');
});

it.each([
    { file: JSON_FILE, expectedOptions: { mimeType: 'application/json', UTI: 'public.json' } },
    { file: CSV_FILE, expectedOptions: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' } },
])('passes the MIME type and UTI of $file.name', async ({ file, expectedOptions }) => {
    await deviceFileSharing.shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), expectedOptions);
});

it('deletes the previous file of the same type', async () => {
    await deviceFileSharing.shareFile({ ...JSON_FILE, name: 'first.json' });

    await deviceFileSharing.shareFile({ ...JSON_FILE, name: 'second.json' });

    expect(listFileNames(Paths.cache)).toEqual(['second.json']);
});

it('keeps the previous file of another type', async () => {
    await deviceFileSharing.shareFile(JSON_FILE);

    await deviceFileSharing.shareFile(CSV_FILE);

    expect(listFileNames(Paths.cache).sort()).toEqual(['chipmark.csv', 'chipmark.json']);
});

it('rejects when the share sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('no view controller'));

    await expect(deviceFileSharing.shareFile(JSON_FILE)).rejects.toThrow('no view controller');
});

it('deletes the files of both types on request', async () => {
    await deviceFileSharing.shareFile(JSON_FILE);
    await deviceFileSharing.shareFile(CSV_FILE);

    await deviceFileSharing.deleteSharedFiles();

    expect(listFileNames(Paths.cache)).toEqual([]);
});
