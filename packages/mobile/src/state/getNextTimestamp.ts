/** Returns max(currentTime, previousTimestamp + 1 ms), so that an edit on a phone with a slow clock is still the newer one. */
export function getNextTimestamp(currentTime: Date, previousTimestamp?: string): string {
    const minimumTimeMs = previousTimestamp === undefined ? 0 : Date.parse(previousTimestamp) + 1;
    return new Date(Math.max(currentTime.getTime(), minimumTimeMs)).toISOString();
}
