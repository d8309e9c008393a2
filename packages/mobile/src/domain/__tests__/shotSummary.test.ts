import { buildLeapFrogShots, buildShot, buildTargetShots } from '../../../tests/factories';
import { calculateBestRun } from '../ladders';
import {
    calculateDurationSeconds,
    calculatePointDifference,
    calculateTapInRate,
    summarizeTargetShots,
    toWholePercent,
} from '../shotSummary';

describe('tap-in rate', () => {
    it('counts holed, ft1 and ft3 shots as tap-ins', () => {
        const shots = buildTargetShots([[20, 0], [80, 0], [150, 0], 'holed']);

        expect(calculateTapInRate(summarizeTargetShots(shots))).toBe(0.75);
    });

    it('is null for Leap Frog shots', () => {
        expect(calculateTapInRate(summarizeTargetShots(buildLeapFrogShots(['mark', 'farther'])))).toBeNull();
    });

    it('rounds 23 of 40 up to 58%', () => {
        expect(toWholePercent(23 / 40)).toBe(58);
    });
});

describe('calculatePointDifference', () => {
    it('subtracts the rounded percentages', () => {
        expect(calculatePointDifference(0.584, 0.516)).toBe(6);
    });

    it('is null without a baseline', () => {
        expect(calculatePointDifference(0.5, null)).toBeNull();
    });
});

describe('calculateDurationSeconds', () => {
    const buildShotsAt = (...times: string[]) => times.map((time) => buildShot({ shot_at: `2027-01-09T${time}Z` }));

    it('spans the first shot to the last', () => {
        expect(calculateDurationSeconds(buildShotsAt('10:00:00', '10:00:20', '10:12:40'))).toBe(760);
    });

    it('is 0 for one shot', () => {
        expect(calculateDurationSeconds(buildShotsAt('10:00:00'))).toBe(0);
    });

    it('is 0 when the clock was set back between the shots', () => {
        expect(calculateDurationSeconds(buildShotsAt('10:00:00', '09:00:00'))).toBe(0);
    });
});

describe('calculateBestRun', () => {
    it('counts only the farther shots', () => {
        expect(calculateBestRun(buildLeapFrogShots(['mark', 'farther', 'farther', 'not_farther']))).toBe(2);
    });

    it('counts a run that has not ended', () => {
        expect(calculateBestRun(buildLeapFrogShots(['mark', 'farther', 'not_farther', 'mark', 'farther', 'farther']))).toBe(2);
    });
});
