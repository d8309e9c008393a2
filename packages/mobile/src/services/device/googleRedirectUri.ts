import { applicationId } from 'expo-application';

/** Google's iOS and Android clients accept the application id as the scheme. The path starts with a single slash. */
export const GOOGLE_REDIRECT_URI = `${applicationId}:/oauthredirect`;
