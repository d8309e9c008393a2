export const MIN_DISTANCE_M = 1;
export const MAX_DISTANCE_M = 40;
export const MIN_WEEKLY_GOAL = 1;
export const MAX_WEEKLY_GOAL = 14;
export const MAX_CLUB_NAME_LENGTH = 20;
export const MAX_ACTIVE_CLUB_COUNT = 50;
export const MAX_SHOT_COUNT = 1000;
export const MAX_OFFSET_CM = 1500;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;

/** One day after the server's minimum, so that the year is 2000 in every time zone. */
export const MIN_TIME = new Date('2000-01-02T00:00:00Z');
export const MAX_TIME = new Date('2100-01-01T00:00:00Z');
