import { AxiosError, CanceledError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ApiSchemas } from '../../src/services/apiClient';
import type { ErrorCode } from '../../src/services/apiErrors';

const DEFAULT_ERROR_CODES: Record<number, ErrorCode> = {
    401: 'invalid_token',
    409: 'wipe_conflict',
    413: 'request_too_large',
    422: 'invalid_request',
    429: 'rate_limited',
    503: 'database_unavailable',
};

export interface Refusal {
    status: number;
    /** Defaults to a code that the server sends with `status`. */
    errorCode?: ErrorCode;
    changeIndex?: number;
    retryAfterSeconds?: number;
}

/** Thrown by a route to reply with an error. */
export class RefusalError extends Error {
    readonly refusal: Refusal;

    constructor(refusal: Refusal) {
        super(`request refused with status ${refusal.status}`);
        this.refusal = refusal;
    }
}

/** Returns the method and path, such as `POST /sync`. */
export function getRoute(config: InternalAxiosRequestConfig): string {
    return `${config.method?.toUpperCase()} ${config.url}`;
}

/** Serializes `body`, so that the app shares no object with the fake. */
export function buildResponse(config: InternalAxiosRequestConfig, status: number, body: unknown = ''): AxiosResponse {
    return { config, status, statusText: '', headers: {}, data: typeof body === 'string' ? body : JSON.stringify(body) };
}

export function buildHttpError(config: InternalAxiosRequestConfig, refusal: Refusal): AxiosError {
    const { status, errorCode = DEFAULT_ERROR_CODES[status] ?? 'internal_error', changeIndex = null, retryAfterSeconds } = refusal;
    const message = `${getRoute(config)} failed with ${status} ${errorCode}`;
    const body: ApiSchemas['ErrorResponse'] = { error_code: errorCode, message, change_index: changeIndex };
    const response = { ...buildResponse(config, status, body), headers: { 'retry-after': retryAfterSeconds?.toString() } };
    return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

export function buildNetworkError(config: InternalAxiosRequestConfig): AxiosError {
    return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Resolves after `delayMs`. Like a real request, it rejects when the request is aborted or its timeout passes. */
export function delayRequest(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
    const timeoutMs = config.timeout || Infinity;
    return new Promise((resolve, reject) => {
        const timer = setTimeout(completeDelay, Math.min(delayMs, timeoutMs));
        config.signal?.addEventListener?.('abort', abortDelay);

        function completeDelay(): void {
            config.signal?.removeEventListener?.('abort', abortDelay);
            if (delayMs < timeoutMs) resolve();
            else reject(new AxiosError(`timeout of ${timeoutMs} ms exceeded`, AxiosError.ECONNABORTED, config));
        }

        function abortDelay(): void {
            clearTimeout(timer);
            reject(new CanceledError());
        }
    });
}
