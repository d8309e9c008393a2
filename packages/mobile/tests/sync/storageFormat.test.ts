import { selectCredentials } from '../../src/state/auth/authSelectors';
import { selectAllClubs } from '../../src/state/clubs/clubsSelectors';
import { selectPreferences } from '../../src/state/preferences/preferencesSlice';
import { selectProfile } from '../../src/state/profile/profileSelectors';
import { selectRecording } from '../../src/state/recording/recordingSelectors';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';
import { selectCheckpoint, selectPendingChanges } from '../../src/state/sync/syncSelectors';
import { createTestApi, TestPhone } from './TestPhone';

jest.useFakeTimers();

// What version 1.0 stores. Every later release must open these literals, so they must not be edited.
const TIMESTAMP = '2027-01-08T10:00:00.000Z';
const TIMESTAMPS = { created_at: TIMESTAMP, updated_at: TIMESTAMP };
const SHOT = { id: 'shot', seq: 1, x_cm: -20, y_cm: 5, zone: 'ft1', leap_result: null, ladder_no: null, shot_at: TIMESTAMP };
const SESSION_FIELDS = {
    mode: 'target',
    club_id: 'club',
    distance_m: 10,
    started_at: TIMESTAMP,
    utc_offset_minutes: 60,
    shots: [SHOT],
};
const SESSION = { ...SESSION_FIELDS, id: 'session', duration_s: 0, status: 'saved', updated_at: TIMESTAMP, deleted: false };
const RECORDING = { ...SESSION_FIELDS, id: 'recording', status: 'recording' };
const CLUB = { id: 'club', name: '7-iron', archived: false, deleted: false, ...TIMESTAMPS };
const PROFILE = { id: 'user', weekly_goal: 5, language: 'cs', ...TIMESTAMPS };
const CHANGE = { id: 'change', table: 'clubs', row_id: 'club', op: 'upsert', payload: CLUB, queued_at: TIMESTAMP };
const CHECKPOINT = { cursor: 'cursor', wipedAt: null, lastSyncedAt: TIMESTAMP };
const PREFERENCES = { unitSystem: 'imperial', appearance: 'dark' };
const CREDENTIALS = { account: { userId: 'user', email: 'golfer@example.com' }, accessToken: 'token' };
const ENTRIES = {
    'chipmark:v1:preferences': PREFERENCES,
    'chipmark:v1:user:profile': PROFILE,
    'chipmark:v1:user:clubs:club': CLUB,
    'chipmark:v1:user:sessions:session': SESSION,
    'chipmark:v1:user:pendingChanges:club': CHANGE,
    'chipmark:v1:user:recording': RECORDING,
    'chipmark:v1:user:checkpoint': CHECKPOINT,
};

it('opens the storage of version 1.0', async () => {
    const phone = new TestPhone({ api: createTestApi() });
    phone.storage.token = JSON.stringify(CREDENTIALS);
    phone.storage.entries = new Map(Object.entries(ENTRIES).map(([key, value]) => [key, JSON.stringify(value)]));
    phone.network.setConnected(false);

    await phone.launch();

    expect(phone.select(selectCredentials)).toMatchObject(CREDENTIALS);
    expect(phone.select(selectPreferences)).toMatchObject(PREFERENCES);
    expect(phone.select(selectProfile)).toMatchObject(PROFILE);
    expect(phone.select(selectAllClubs)).toMatchObject([CLUB]);
    expect(phone.select(selectHistory)).toMatchObject([SESSION]);
    expect(phone.select(selectPendingChanges)).toMatchObject([CHANGE]);
    expect(phone.select(selectRecording)).toMatchObject(RECORDING);
    expect(phone.select(selectCheckpoint)).toMatchObject(CHECKPOINT);
});
