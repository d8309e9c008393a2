import { calculateFittingRadiusCm, createGreenViewport, toOffset, toPoint } from '../greenGeometry';

const viewport = createGreenViewport({ width: 400, height: 500 }, 200);

it('maps a point above the hole to a long offset', () => {
    expect(toOffset(viewport, { x: 200, y: 158 })).toEqual({ xCm: 0, yCm: 100 });
});

it('draws a short left offset below and left of the hole', () => {
    expect(toPoint(viewport, { xCm: -100, yCm: -100 })).toEqual({ x: 108, y: 342 });
});

it('keeps the true offset of a point in the rough', () => {
    expect(toOffset(viewport, { x: 400, y: 0 })).toEqual({ xCm: 217, yCm: 272 });
});

it.each([
    [50, 200],
    [200, 200],
    [201, 300],
    [1500, 1500],
])('fits a ball at %i cm into a radius of %i cm', (yCm, expectedRadiusCm) => {
    expect(calculateFittingRadiusCm([{ xCm: 0, yCm }])).toBe(expectedRadiusCm);
});
