import { containsPoint } from '../../puttingGreen/greenGeometry';
import { createLadderLayout } from '../ladderGeometry';

describe.each([
    { width: 288, height: 230 },
    { width: 358, height: 370 },
])('a run of 30 in $width × $height', (size) => {
    const { getStepPoint, ballRadius } = createLadderLayout(size, 30);
    const points = Array.from({ length: 31 }, (_, step) => getStepPoint(step));

    it('stays inside the drawing', () => {
        expect(points.filter((point) => !containsPoint(size, point))).toEqual([]);
    });

    it('has no overlapping balls', () => {
        const distances = points.flatMap((point, index) =>
            points.slice(index + 1).map(({ x, y }) => Math.hypot(x - point.x, y - point.y))
        );

        expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * ballRadius);
    });
});
