import { buildLeapFrogSession, buildSession, buildTargetShots } from '../../../tests/factories';
import {
    calculateMeanOffset,
    calculateMedianDistanceCm,
    countMissSides,
    findMissBias,
    listLatestTargetShots,
    listMissOffsets,
} from '../dispersion';

const repeatOffset = (count: number, xCm: number, yCm: number) => Array(count).fill({ xCm, yCm });

describe('miss sides', () => {
    it('exclude holed shots', () => {
        expect(listMissOffsets(buildTargetShots(['holed', [-10, 20]]))).toEqual([{ xCm: -10, yCm: 20 }]);
    });

    it('count negative x as left and positive y as long', () => {
        expect(countMissSides([{ xCm: -10, yCm: 20 }])).toEqual({ left: 1, right: 0, short: 0, long: 1 });
    });

    it('count a coordinate of 0 on neither side', () => {
        expect(countMissSides([{ xCm: 0, yCm: 0 }])).toEqual({ left: 0, right: 0, short: 0, long: 0 });
    });
});

describe('findMissBias', () => {
    it('is null for 4 misses', () => {
        expect(findMissBias(repeatOffset(4, -50, -50))).toBeNull();
    });

    it('names both sides at 60% of 5 misses', () => {
        expect(findMissBias([...repeatOffset(3, -50, -50), ...repeatOffset(2, 50, 50)])).toBe('short_left');
    });

    it('names one side when the other axis is even', () => {
        expect(findMissBias([...repeatOffset(3, 50, -50), ...repeatOffset(3, 50, 50)])).toBe('right');
    });

    it('is balanced below 60%', () => {
        expect(findMissBias([...repeatOffset(4, -50, -50), ...repeatOffset(3, 50, 50)])).toBe('balanced');
    });
});

describe('calculateMedianDistanceCm', () => {
    it('counts a holed shot as 0', () => {
        expect(calculateMedianDistanceCm(buildTargetShots([[0, 1000], 'holed', [30, 40]]))).toBe(50);
    });

    it('averages the two middle distances of an even count', () => {
        expect(calculateMedianDistanceCm(buildTargetShots([[20, 0], [80, 0], [150, 0], 'holed']))).toBe(50);
    });
});

it('averages each coordinate for the mean offset', () => {
    expect(calculateMeanOffset([...repeatOffset(1, -40, 10), ...repeatOffset(1, 20, -50)])).toEqual({ xCm: -10, yCm: -20 });
});

it('keeps the latest target shots across sessions', () => {
    const history = [
        buildSession({ shots: buildTargetShots([[3, 0]]) }),
        buildLeapFrogSession([1]),
        buildSession({ shots: buildTargetShots(['holed', [2, 0]]) }),
    ];

    expect(listLatestTargetShots(history, 2).map((shot) => shot.x_cm)).toEqual([2, 3]);
});
