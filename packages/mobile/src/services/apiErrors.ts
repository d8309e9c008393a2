import { HttpStatusCode, isAxiosError, type AxiosResponse } from 'axios';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ApiSchemas } from './apiClient';

export type ErrorCode = ApiSchemas['ErrorCode'];
export type FailureCode = ErrorCode | 'unreachable' | 'unexpected';

/** A proxy or a captive portal can reply with any body. */
type ErrorBody = Partial<ApiSchemas['ErrorResponse']> | null;

function getErrorResponse(error: unknown): AxiosResponse<ErrorBody> | undefined {
    return isAxiosError<ErrorBody>(error) ? error.response : undefined;
}

export function getFailureCode(error: unknown): FailureCode {
    if (!isAxiosError(error)) return 'unexpected';
    const response = getErrorResponse(error);
    if (!response) return 'unreachable';
    const errorCode = response.data?.error_code;
    if (response.status >= HttpStatusCode.InternalServerError && errorCode !== 'google_unavailable') return 'unreachable';
    return errorCode ?? 'unexpected';
}

export function isUnauthorizedError(error: unknown): boolean {
    return getErrorResponse(error)?.status === HttpStatusCode.Unauthorized;
}

/** Returns the index of the change that made the server refuse a push, or null for any other error. */
export function getRejectedChangeIndex(error: unknown): number | null {
    return getErrorResponse(error)?.data?.change_index ?? null;
}

/** Returns 0 unless the response has a Retry-After header in seconds. */
export function getRetryAfterMs(error: unknown): number {
    const retryAfterSeconds = Number(getErrorResponse(error)?.headers['retry-after']);
    return Number.isFinite(retryAfterSeconds) ? retryAfterSeconds * millisecondsInSecond : 0;
}
