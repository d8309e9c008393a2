import type { components } from '../services/apiTypes.generated';

type Schemas = components['schemas'];

export type Club = Schemas['Club'];
export type Language = Schemas['Language'];
export type LeapResult = Schemas['LeapResult'];
export type Profile = Schemas['Profile'];
export type Session = Schemas['PracticeSession'];
export type SessionMode = Schemas['SessionMode'];
export type Shot = Schemas['Shot'];
export type Zone = Schemas['Zone'];

export type SessionStart = Pick<Session, 'started_at' | 'utc_offset_minutes'>;

export type SessionSetup = Pick<Session, 'mode' | 'club_id' | 'distance_m'>;

/** A session between Start and Finish. It is stored on the phone only. */
export interface Recording extends SessionSetup, SessionStart, Pick<Session, 'id' | 'shots'> {
    status: 'recording';
}

/** A calendar day as `yyyy-MM-dd`, so that string order is chronological order. */
export type LocalDate = string;

/** A position relative to the hole: negative x is left, positive y is long. */
export interface Offset {
    xCm: number;
    yCm: number;
}

export type UnitSystem = 'metric' | 'imperial';

export type Appearance = 'system' | 'light' | 'dark';
