import { ensureByteOrderMark, formatExportDocument, type ExportOptions } from '../../../domain/exportFile';
import { sendAuthorizedRequest, type ApiSchemas, type RequestContext } from '../../../services/apiClient';

/** Returns the file's text. axios parses a JSON body, and decoding a CSV body removes its byte order mark. */
export async function fetchExport(context: RequestContext, options: ExportOptions): Promise<string> {
    const config = { method: 'GET', url: '/export', params: options };
    const body = await sendAuthorizedRequest<string | ApiSchemas['ExportDocument']>(context, config);
    return typeof body === 'string' ? ensureByteOrderMark(body) : formatExportDocument(body);
}

export function postWipe(context: RequestContext, body: ApiSchemas['WipeRequest']): Promise<ApiSchemas['WipeResponse']> {
    return sendAuthorizedRequest(context, { method: 'POST', url: '/data/wipe', data: body });
}

export function requestAccountDeletion(context: RequestContext): Promise<void> {
    return sendAuthorizedRequest(context, { method: 'DELETE', url: '/account' });
}
