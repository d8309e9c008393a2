export function pickRows<Row>(rows: Record<string, Row>, rowIds: readonly string[]): Record<string, Row> {
    const pickedIds = new Set(rowIds);
    return Object.fromEntries(Object.entries(rows).filter(([rowId]) => pickedIds.has(rowId)));
}
