import { buildHistory, buildSession } from '../../../tests/factories';
import { calculateDayStreak, calculateGoalStreak } from '../streaks';

const TODAY = '2027-01-09';
const SUNDAY = 0;
const MONDAY = 1;

describe('calculateDayStreak', () => {
    it('is 0 without sessions', () => {
        expect(calculateDayStreak([], TODAY)).toBe(0);
    });

    it('counts two sessions on one day once', () => {
        expect(calculateDayStreak(buildHistory([TODAY, TODAY]), TODAY)).toBe(1);
    });

    it('continues while today has no session yet', () => {
        expect(calculateDayStreak(buildHistory(['2027-01-07', '2027-01-08']), TODAY)).toBe(2);
    });

    it('is 0 when the last session was two days ago', () => {
        expect(calculateDayStreak(buildHistory(['2027-01-07']), TODAY)).toBe(0);
    });

    it('stops at a day without a session', () => {
        expect(calculateDayStreak(buildHistory(['2027-01-06', '2027-01-08', TODAY]), TODAY)).toBe(2);
    });

    it('spans the change to summer time in Berlin', () => {
        const history = [
            buildSession({ started_at: '2027-03-28T21:30:00.000Z', utc_offset_minutes: 120 }),
            buildSession({ started_at: '2027-03-26T23:30:00.000Z', utc_offset_minutes: 60 }),
        ];

        expect(calculateDayStreak(history, '2027-03-29')).toBe(2);
    });

    it('keeps the Los Angeles days of sessions that are viewed in Warsaw', () => {
        const startTimes = ['2027-01-06T18:00:00.000Z', '2027-01-06T03:00:00.000Z', '2027-01-04T18:00:00.000Z'];
        const history = startTimes.map((started_at) => buildSession({ started_at, utc_offset_minutes: -480 }));

        expect(calculateDayStreak(history, '2027-01-07')).toBe(3);
    });
});

describe('calculateGoalStreak', () => {
    const twoCompleteWeeks = ['2026-12-21', '2026-12-22', '2026-12-28', '2026-12-29'];

    it('is not broken by an incomplete current week', () => {
        expect(calculateGoalStreak(buildHistory([...twoCompleteWeeks, TODAY]), TODAY, MONDAY, 2)).toBe(2);
    });

    it('includes the current week once it meets the goal', () => {
        expect(calculateGoalStreak(buildHistory([...twoCompleteWeeks, TODAY, TODAY]), TODAY, MONDAY, 2)).toBe(3);
    });

    it('applies the current goal to earlier weeks', () => {
        expect(calculateGoalStreak(buildHistory(twoCompleteWeeks), TODAY, MONDAY, 3)).toBe(0);
    });

    it.each([
        [MONDAY, 1],
        [SUNDAY, 0],
    ] as const)('with weeks from day %i, scores a Saturday and a Sunday session as %i', (weekStartsOn, expectedStreak) => {
        expect(calculateGoalStreak(buildHistory(['2027-01-02', '2027-01-03']), TODAY, weekStartsOn, 2)).toBe(expectedStreak);
    });
});
