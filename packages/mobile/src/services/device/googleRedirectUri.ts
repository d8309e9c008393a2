import { applicationId } from 'expo-application';

export const GOOGLE_REDIRECT_PATH = '/oauthredirect';

/** Google's iOS and Android clients accept the application id as the scheme, followed by a single slash. */
export const GOOGLE_REDIRECT_URI = `${applicationId}:${GOOGLE_REDIRECT_PATH}`;
