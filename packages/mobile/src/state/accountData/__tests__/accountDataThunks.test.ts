import { buildSession } from '../../../../tests/factories';
import { createTestApi, EMAIL, launchPhone, TestPhone, waitUntilIdle } from '../../../../tests/sync/TestPhone';
import { getFailureCode } from '../../../services/apiErrors';
import { selectAccount, selectSignOutReason } from '../../auth/authSelectors';
import { deleteAccount, exportData } from '../accountDataThunks';

jest.useFakeTimers();

const SESSION = buildSession();
const JSON_OPTIONS = { format: 'json', delimiter: ',' } as const;

function launchPhoneWithSession() {
    return launchPhone(createTestApi({ sessions: [SESSION] }));
}

function parseSharedFiles(phone: TestPhone) {
    return phone.fakes.sharedFiles.map((file) => JSON.parse(file.content));
}

describe('exportData', () => {
    it('syncs, then shares the export of the server', async () => {
        const phone = await launchPhoneWithSession();
        const sessionId = await phone.saveSession();

        await phone.dispatch(exportData(JSON_OPTIONS));

        expect(phone.listRequestedRoutes()).toEqual(['POST /sync', 'GET /sync', 'GET /export']);
        expect(parseSharedFiles(phone)).toMatchObject([{ sessions: [{ id: SESSION.id }, { id: sessionId }] }]);
    });

    it.each([
        ['json', 'chipmark-2027-01-09.json', 'application/json'],
        ['csv', 'chipmark-2027-01-09.csv', 'text/csv'],
    ] as const)('shares %s as %s', async (format, name, mimeType) => {
        const phone = await launchPhoneWithSession();

        await phone.dispatch(exportData({ format, delimiter: ',' }));

        expect(phone.fakes.sharedFiles).toMatchObject([{ name, mimeType }]);
    });

    it.each(['json', 'csv'] as const)('builds the same %s file offline, without a request', async (format) => {
        const phone = await launchPhoneWithSession();
        await phone.dispatch(exportData({ format, delimiter: ';' }));
        phone.network.setConnected(false);
        phone.network.requests.length = 0;

        await phone.dispatch(exportData({ format, delimiter: ';' }));

        const [downloadedFile, offlineFile] = phone.fakes.sharedFiles;
        expect(offlineFile?.content).toContain(SESSION.id);
        expect(offlineFile).toEqual(downloadedFile);
        expect(phone.listRequestedRoutes()).toEqual([]);
    });

    it('includes a session that the server rejected', async () => {
        const phone = await launchPhone();
        const sessionId = await phone.saveSession('unknown-club-id');

        await phone.dispatch(exportData(JSON_OPTIONS));

        expect(parseSharedFiles(phone)).toMatchObject([{ sessions: [{ id: sessionId }] }]);
    });

    it('builds the file on the phone when the download fails', async () => {
        const phone = await launchPhoneWithSession();
        phone.network.refuseNextRequest('GET /export', { status: 503 });

        await phone.dispatch(exportData(JSON_OPTIONS));

        expect(parseSharedFiles(phone)).toMatchObject([{ sessions: [{ id: SESSION.id }] }]);
    });

    it('fails offline while the history is only partly restored', async () => {
        const phone = await launchPhoneWithSession();
        phone.storage.entries.clear();
        phone.network.setConnected(false);
        await phone.launch();

        const failureCode = await phone.dispatch(exportData(JSON_OPTIONS)).catch(getFailureCode);

        expect([failureCode, phone.fakes.sharedFiles]).toEqual(['unreachable', []]);
    });
});

describe('deleteAccount', () => {
    it('deletes the account on the server', async () => {
        const phone = await launchPhoneWithSession();

        await phone.dispatch(deleteAccount());

        expect(await phone.signIn().catch(getFailureCode)).toBe('invalid_credentials');
    });

    it('signs out and erases the data on the phone, unsynced changes included', async () => {
        const phone = await launchPhoneWithSession();
        await phone.saveSession();

        await phone.dispatch(deleteAccount());
        await waitUntilIdle();

        expect([phone.select(selectAccount), phone.select(selectSignOutReason)]).toEqual([null, null]);
        expect([phone.storage.entries.size, phone.storage.token]).toEqual([0, null]);
    });

    it('keeps everything when the server is unreachable', async () => {
        const phone = await launchPhoneWithSession();
        phone.network.setConnected(false);

        const failureCode = await phone.dispatch(deleteAccount()).catch(getFailureCode);

        expect(failureCode).toBe('unreachable');
        expect(phone.listSessionIds()).toEqual([SESSION.id]);
    });

    it('succeeds when the account is already deleted', async () => {
        const api = createTestApi();
        const phone = await launchPhone(api);
        api.deleteAccount(EMAIL);

        await phone.dispatch(deleteAccount());

        expect(phone.select(selectAccount)).toBeNull();
    });
});
