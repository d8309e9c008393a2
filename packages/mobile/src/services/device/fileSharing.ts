import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing, SharedFile } from '../types';

const FILE_FORMATS: Record<SharedFile['mimeType'], { directoryName: string; uniformTypeIdentifier: string }> = {
    'application/json': { directoryName: 'json-export', uniformTypeIdentifier: 'public.json' },
    'text/csv': { directoryName: 'csv-export', uniformTypeIdentifier: 'public.comma-separated-values-text' },
};

function createEmptyCacheDirectory(name: string): Directory {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
        directory.delete();
    }
    directory.create();
    return directory;
}

/**
 * On Android, `shareAsync` can resolve before the receiving app has read the file.
 * The file therefore stays in the cache until the next file of the same `mimeType` replaces it.
 */
async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
    const { directoryName, uniformTypeIdentifier } = FILE_FORMATS[mimeType];
    const file = new File(createEmptyCacheDirectory(directoryName), name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
}

async function deleteSharedFiles(): Promise<void> {
    Object.values(FILE_FORMATS).forEach(({ directoryName }) => createEmptyCacheDirectory(directoryName));
}

export const deviceFileSharing: FileSharing = { shareFile, deleteSharedFiles };
