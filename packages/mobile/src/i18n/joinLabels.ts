export const LABEL_SEPARATOR = ' · ';

/** Joins independent labels on one line, skipping absent ones. It is not for the parts of a sentence. */
export function joinLabels(...labels: (string | undefined)[]): string {
    return labels.filter(Boolean).join(LABEL_SEPARATOR);
}
