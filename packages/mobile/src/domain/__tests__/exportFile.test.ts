import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'papaparse';
import { buildClub, buildSession, buildTargetShots } from '../../../tests/factories';
import { renderExport } from '../exportFile';

const SERVER_FIXTURE_DIRECTORY = join(__dirname, '../../../../api/tests/fixtures/export');

function readServerFixture(fileName: string) {
    return readFileSync(join(SERVER_FIXTURE_DIRECTORY, fileName), 'utf8');
}

function readFixtureRows() {
    const { profile, clubs, sessions } = JSON.parse(readServerFixture('account.json'));
    const { wiped_at, ...profileFields } = profile;
    return { profile: profileFields, clubs, sessions: sessions.filter((session: { deleted: boolean }) => !session.deleted) };
}

function exportCsvRows(clubName: string, delimiter: ',' | ';') {
    const club = buildClub({ name: clubName });
    const session = buildSession({ club_id: club.id, shots: buildTargetShots([[-48, -64]]) });
    const csv = renderExport({ ...readFixtureRows(), clubs: [club], sessions: [session] }, { format: 'csv', delimiter });
    return parse(csv, { delimiter, header: true }).data;
}

describe('renderExport', () => {
    it.each([
        ['expected.json', 'json', ','],
        ['expected-comma.csv', 'csv', ','],
        ['expected-semicolon.csv', 'csv', ';'],
    ] as const)('equals the %s of the server', (fileName, format, delimiter) => {
        expect(renderExport(readFixtureRows(), { format, delimiter })).toBe(readServerFixture(fileName));
    });

    it('writes only the byte order mark and the header for an empty account', () => {
        const csv = renderExport({ ...readFixtureRows(), clubs: [], sessions: [] }, { format: 'csv', delimiter: ',' });

        expect(csv).toBe('\uFEFFsession_id,date,mode,club,distance_m,seq,x_cm,y_cm,zone,leap_result,ladder_no,shot_at');
    });

    describe.each([',', ';'] as const)('with the delimiter "%s"', (delimiter) => {
        it.each(['Železo 7', '56,5°; SW', 'The "Chipper"'])('keeps the club %s in one cell', (clubName) => {
            expect(exportCsvRows(clubName, delimiter)).toMatchObject([{ club: clubName, distance_m: '10' }]);
        });

        it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the club %s, but not a negative offset', (clubName) => {
            expect(exportCsvRows(clubName, delimiter)).toMatchObject([{ club: `'${clubName}`, x_cm: '-48' }]);
        });
    });
});
