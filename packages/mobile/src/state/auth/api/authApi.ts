import type { AxiosInstance } from 'axios';
import { sendAuthorizedRequest, type ApiSchemas, type RequestContext } from '../../../services/apiClient';

export type AuthResponse = ApiSchemas['AuthResponse'];

export async function postSignUp(apiClient: AxiosInstance, body: ApiSchemas['SignUpRequest']): Promise<AuthResponse> {
    return (await apiClient.post<AuthResponse>('/auth/signup', body)).data;
}

export async function postSignIn(apiClient: AxiosInstance, body: ApiSchemas['SignInRequest']): Promise<AuthResponse> {
    return (await apiClient.post<AuthResponse>('/auth/signin', body)).data;
}

export async function postGoogleSignIn(apiClient: AxiosInstance, body: ApiSchemas['GoogleSignInRequest']): Promise<AuthResponse> {
    return (await apiClient.post<AuthResponse>('/auth/google', body)).data;
}

export async function postResetRequest(apiClient: AxiosInstance, body: ApiSchemas['ResetCodeRequest']): Promise<void> {
    await apiClient.post('/auth/reset-request', body);
}

export async function postResetConfirm(apiClient: AxiosInstance, body: ApiSchemas['ResetConfirmRequest']): Promise<AuthResponse> {
    return (await apiClient.post<AuthResponse>('/auth/reset-confirm', body)).data;
}

export function postSignOut(context: RequestContext): Promise<void> {
    return sendAuthorizedRequest(context, { method: 'POST', url: '/auth/signout' });
}
