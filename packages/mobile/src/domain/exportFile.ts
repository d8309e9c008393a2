import { unparse } from 'papaparse';
import type { components } from '../services/apiTypes.generated';
import { getSessionDate } from './calendar';
import { sortByTimestamp } from './collections';
import type { Club, Profile, Session } from './types';

const BYTE_ORDER_MARK = '\uFEFF';
const SESSION_COLUMNS = ['session_id', 'date', 'mode', 'club', 'distance_m'];
const SHOT_COLUMNS = ['seq', 'x_cm', 'y_cm', 'zone', 'leap_result', 'ladder_no', 'shot_at'] as const;

export interface ExportOptions {
    format: 'json' | 'csv';
    /** Applies to CSV only. */
    delimiter: ',' | ';';
}

export interface AccountRows {
    profile: Profile;
    clubs: readonly Club[];
    sessions: readonly Session[];
}

/** A deleted club is exported only while a session refers to it. */
function listExportedRows({ profile, clubs, sessions }: AccountRows): AccountRows {
    const usedClubIds = new Set(sessions.map((session) => session.club_id));
    const exportedClubs = clubs.filter((club) => !club.deleted || usedClubIds.has(club.id));
    return {
        profile,
        clubs: sortByTimestamp(exportedClubs, (club) => club.created_at),
        sessions: sortByTimestamp(sessions, (session) => session.started_at),
    };
}

function renderJson({ profile, clubs, sessions }: AccountRows): string {
    const document: components['schemas']['ExportDocument'] = {
        format_version: 1,
        profile,
        clubs: [...clubs],
        sessions: sessions.map(({ shots, ...sessionFields }) => sessionFields),
        shots: sessions.flatMap((session) => session.shots.map((shot) => ({ ...shot, session_id: session.id }))),
    };
    return formatExportDocument(document);
}

export function formatExportDocument(document: components['schemas']['ExportDocument']): string {
    return JSON.stringify(document, null, 2);
}

/** A leading apostrophe makes a spreadsheet read the cell as text. */
function escapeFormula(text: string): string {
    return /^[=+\-@]/.test(text) ? `'${text}` : text;
}

/** Without the mark, Excel reads a CSV file in the system's legacy encoding. */
export function ensureByteOrderMark(csv: string): string {
    return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}

function renderCsv({ clubs, sessions }: AccountRows, delimiter: ExportOptions['delimiter']): string {
    const clubNames = new Map(clubs.map((club) => [club.id, escapeFormula(club.name)]));
    const shotRows = sessions.flatMap((session) => {
        const sessionCells = [
            session.id,
            getSessionDate(session),
            session.mode,
            clubNames.get(session.club_id),
            session.distance_m,
        ];
        return session.shots.map((shot) => [...sessionCells, ...SHOT_COLUMNS.map((column) => shot[column])]);
    });
    return ensureByteOrderMark(unparse([[...SESSION_COLUMNS, ...SHOT_COLUMNS], ...shotRows], { delimiter }));
}

/** Returns the text that `GET /export` returns for the same rows. */
export function renderExport(rows: AccountRows, { format, delimiter }: ExportOptions): string {
    const exportedRows = listExportedRows(rows);
    return format === 'json' ? renderJson(exportedRows) : renderCsv(exportedRows, delimiter);
}
