export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `Map.groupBy`, which Hermes lacks. Groups and their items keep the order of `items`. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

/** Caches `calculate` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Input extends object, Result>(calculate: (input: Input) => Result): (input: Input) => Result {
    const results = new WeakMap<Input, Result>();
    return (input) => {
        const cachedResult = results.get(input);
        if (cachedResult !== undefined) return cachedResult;
        const result = calculate(input);
        results.set(input, result);
        return result;
    };
}

/** Returns a copy of `rows` in ascending order of `getTimestamp`, then of `id`, which is the server's order. */
export function sortByTimestamp<Row extends { id: string }>(rows: readonly Row[], getTimestamp: (row: Row) => string): Row[] {
    return [...rows].sort((first, second) => (getTimestamp(first) + first.id < getTimestamp(second) + second.id ? -1 : 1));
}
