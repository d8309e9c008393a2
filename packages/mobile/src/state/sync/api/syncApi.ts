import { sendAuthorizedRequest, type ApiSchemas, type RequestContext } from '../../../services/apiClient';

/** A push can carry 2 MB, and unlike a response it is not compressed. */
const PUSH_TIMEOUT_MS = 60_000;

export function postChanges(context: RequestContext, body: ApiSchemas['PushRequest']): Promise<ApiSchemas['PushResponse']> {
    return sendAuthorizedRequest(context, { method: 'POST', url: '/sync', data: body, timeout: PUSH_TIMEOUT_MS });
}

export function fetchChangedRows(context: RequestContext, cursor: string | null): Promise<ApiSchemas['PullResponse']> {
    return sendAuthorizedRequest(context, { method: 'GET', url: '/sync', params: { since: cursor } });
}
