import { GOOGLE_REDIRECT_PATH } from '../src/services/device/googleRedirectUri';

interface SystemLink {
    path: string;
    /** True when the link launched the app. */
    initial: boolean;
}

/** Android delivers Google's redirect to the router as well as to expo-auth-session. Returning null keeps the current route. */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
    if (!path.includes(GOOGLE_REDIRECT_PATH)) {
        return path;
    }
    return initial ? '/' : null;
}
