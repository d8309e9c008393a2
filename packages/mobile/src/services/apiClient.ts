import { create, type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { components } from './apiTypes.generated';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiSchemas = components['schemas'];

interface ApiClientOptions {
    baseURL: string;
    adapter?: AxiosAdapter;
}

/** The token belongs to a request, not to the client, so that a request never carries the token of a later sign-in. */
export interface RequestContext {
    apiClient: AxiosInstance;
    accessToken: string;
    signal?: AbortSignal;
}

export function createApiClient({ baseURL, adapter }: ApiClientOptions): AxiosInstance {
    return create({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS });
}

export async function sendAuthorizedRequest<Body>(context: RequestContext, config: AxiosRequestConfig): Promise<Body> {
    const { apiClient, accessToken, signal } = context;
    const response = await apiClient.request<Body>({ ...config, signal, headers: { Authorization: `Bearer ${accessToken}` } });
    return response.data;
}
