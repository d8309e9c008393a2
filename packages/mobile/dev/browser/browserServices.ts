import type { Services } from '../../src/services/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const TOKEN_KEY = 'chipmark-preview-token';

/** Replaces the device services that have no browser version. */
export const browserServices: Pick<Services, 'tokenStore' | 'fileSharing' | 'DateTimePicker' | 'setNativeAppearance'> = {
    tokenStore: {
        readToken: async () => localStorage.getItem(TOKEN_KEY),
        writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
        deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    fileSharing: {
        async shareFile({ name, mimeType, content }) {
            const link = document.createElement('a');
            link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
            link.download = name;
            link.click();
            URL.revokeObjectURL(link.href);
        },
        // A download leaves no copy in the app.
        deleteSharedFiles: async () => undefined,
    },
    DateTimePicker: BrowserDateTimePicker,
    setNativeAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
};
