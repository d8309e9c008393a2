import { calculateClubStatistics } from '../../../src/domain/clubStatistics';
import { findMissBias, listMissOffsets } from '../../../src/domain/dispersion';
import { calculateTapInRate } from '../../../src/domain/shotSummary';
import { sumShotTotals } from '../../../src/domain/totals';
import { generateHistory } from '../generateHistory';

const OPTIONS = { seed: 1, sessionCount: 400, dayCount: 900, endTime: new Date('2027-01-09T10:00:00Z') };
const { sessions } = generateHistory(OPTIONS);

describe('generateHistory', () => {
    it('repeats for the same seed', () => {
        expect(generateHistory(OPTIONS).sessions.at(-1)).toEqual(sessions[399]);
    });

    it('ends on the day of endTime, without a shot after it', () => {
        expect(sessions.at(-1)?.shots.at(-1)?.shot_at).toMatch(/^2027-01-09T0/);
    });

    it('improves from about 40% to about 56% tap-ins', () => {
        expect(calculateTapInRate(sumShotTotals(sessions.slice(0, 80)))).toBeCloseTo(0.4, 1);
        expect(calculateTapInRate(sumShotTotals(sessions.slice(-80)))).toBeCloseTo(0.56, 1);
    });

    it('misses short and left', () => {
        expect(findMissBias(listMissOffsets(sessions.flatMap((session) => session.shots)))).toBe('short_left');
    });

    it('has target shots in every distance band', () => {
        const bandTotals = calculateClubStatistics(sessions).flatMap((statistics) => statistics.bandTotals);

        const usedBands = bandTotals.filter((band) => band.shotCount > 0).map((band) => band.minDistanceM);

        expect(new Set(usedBands)).toEqual(new Set([1, 6, 11, 21]));
    });
});
