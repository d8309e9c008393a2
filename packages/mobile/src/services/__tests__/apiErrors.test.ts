import { AxiosError, AxiosHeaders } from 'axios';
import { getFailureCode, getRetryAfterMs } from '../apiErrors';

function buildResponseError(status: number, data: unknown, headers = {}) {
    const config = { headers: new AxiosHeaders() };
    return new AxiosError('Request failed', undefined, config, undefined, { status, statusText: '', data, headers, config });
}

describe('getFailureCode', () => {
    it.each([
        [401, { error_code: 'invalid_credentials' }, 'invalid_credentials'],
        [429, { error_code: 'rate_limited' }, 'rate_limited'],
        [503, { error_code: 'google_unavailable' }, 'google_unavailable'],
        [503, { error_code: 'database_unavailable' }, 'unreachable'],
        [500, { error_code: 'internal_error' }, 'unreachable'],
        [502, '<html>Bad Gateway</html>', 'unreachable'],
        [404, '<html>Not Found</html>', 'unexpected'],
        [400, null, 'unexpected'],
    ])('maps status %i with the body %j to %s', (status, body, expectedCode) => {
        expect(getFailureCode(buildResponseError(status, body))).toBe(expectedCode);
    });

    it('maps a request without a response to unreachable', () => {
        expect(getFailureCode(new AxiosError('Network Error'))).toBe('unreachable');
    });

    it('maps an error that is not from a request to unexpected', () => {
        expect(getFailureCode(new Error('storage is full'))).toBe('unexpected');
    });
});

describe('getRetryAfterMs', () => {
    it.each([
        [{ 'retry-after': '30' }, 30_000],
        [{ 'retry-after': 'Sat, 09 Jan 2027 10:00:00 GMT' }, 0],
        [{}, 0],
    ])('reads the headers %j as %i', (headers, expectedMs) => {
        expect(getRetryAfterMs(buildResponseError(429, null, headers))).toBe(expectedMs);
    });
});
