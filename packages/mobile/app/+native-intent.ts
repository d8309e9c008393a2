import { GOOGLE_REDIRECT_URI } from '../src/services/device/googleRedirectUri';

interface SystemLink {
    path: string;
    /** True when the link launched the app. */
    initial: boolean;
}

/** Android delivers Google's redirect to the router as well as to expo-auth-session. Returning null keeps the current route. */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
    if (!path.startsWith(GOOGLE_REDIRECT_URI)) {
        return path;
    }
    return initial ? '/' : null;
}
