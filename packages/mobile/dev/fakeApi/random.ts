/** Returns a number in [0, 1), like Math.random. */
export type RandomSource = () => number;

/** A 32-bit linear congruential generator. */
export function createSeededRandom(seed: number): RandomSource {
    let state = seed;
    return () => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        return state / 2 ** 32;
    };
}

/** Both bounds are inclusive. */
export function generateInteger(random: RandomSource, minimum: number, maximum: number): number {
    return minimum + Math.floor(random() * (maximum - minimum + 1));
}

/** Samples the standard normal distribution with the Box-Muller transform. */
export function generateNormal(random: RandomSource): number {
    return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

export function generateUuid(random: RandomSource): string {
    const generateHex = (digitCount: number): string => {
        const value = generateInteger(random, 0, 16 ** digitCount - 1);
        return value.toString(16).padStart(digitCount, '0');
    };
    return `${generateHex(8)}-${generateHex(4)}-4${generateHex(3)}-8${generateHex(3)}-${generateHex(6)}${generateHex(6)}`;
}

export function pickItem<Item>(random: RandomSource, items: readonly Item[]): Item {
    const item = items[generateInteger(random, 0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
}
