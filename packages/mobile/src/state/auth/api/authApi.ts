import type { AxiosInstance } from 'axios';
import { sendAuthorizedRequest, type ApiSchemas, type RequestContext } from '../../../services/apiClient';

export type SignInResponse = ApiSchemas['SignInResponse'];

export async function postSignUp(apiClient: AxiosInstance, body: ApiSchemas['SignUpRequest']): Promise<SignInResponse> {
    return (await apiClient.post<SignInResponse>('/auth/signup', body)).data;
}

export async function postSignIn(apiClient: AxiosInstance, body: ApiSchemas['SignInRequest']): Promise<SignInResponse> {
    return (await apiClient.post<SignInResponse>('/auth/signin', body)).data;
}

export async function postGoogleSignIn(apiClient: AxiosInstance, body: ApiSchemas['GoogleSignInRequest']): Promise<SignInResponse> {
    return (await apiClient.post<SignInResponse>('/auth/google', body)).data;
}

export async function postResetRequest(apiClient: AxiosInstance, body: ApiSchemas['ResetCodeRequest']): Promise<void> {
    await apiClient.post('/auth/reset-request', body);
}

export async function postResetConfirm(apiClient: AxiosInstance, body: ApiSchemas['ResetConfirmRequest']): Promise<SignInResponse> {
    return (await apiClient.post<SignInResponse>('/auth/reset-confirm', body)).data;
}

export function postSignOut(context: RequestContext): Promise<void> {
    return sendAuthorizedRequest(context, { method: 'POST', url: '/auth/signout' });
}
