import { useState } from 'react';

/** Returns `value`, or its last non-null value. A screen keeps its content with it while it animates out. */
export function useLastPresentValue<Value>(value: Value | null): Value | null {
    const [lastValue, setLastValue] = useState(value);
    if (value !== null && value !== lastValue) setLastValue(value);
    return value ?? lastValue;
}
