import { classifyOffset } from '../zones';

it.each([
    [0, 0, 'ft1'],
    [30, 5, 'ft1'],
    [30, 6, 'ft3'],
    [91, 8, 'ft3'],
    [91, 9, 'out'],
    [-91, -9, 'out'],
])('classifies the offset (%i, %i) as %s', (xCm, yCm, expectedZone) => {
    expect(classifyOffset({ xCm, yCm })).toBe(expectedZone);
});
