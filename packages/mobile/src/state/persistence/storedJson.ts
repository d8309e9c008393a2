/**
 * Returns null unless `text` is a JSON object with all of `requiredFields`.
 * The app wrote the text itself, so this detects a damaged entry and does not validate the values.
 */
export function parseStoredObject<Value>(text: string | null | undefined, requiredFields: readonly (keyof Value)[]): Value | null {
    if (!text) return null;
    try {
        const value: Value = JSON.parse(text);
        return typeof value === 'object' && value !== null && requiredFields.every((field) => field in value) ? value : null;
    } catch {
        return null;
    }
}
