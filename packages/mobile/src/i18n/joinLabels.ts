/** The no-break space keeps the dot from starting a line. */
export const LABEL_SEPARATOR = '\u00a0· ';

/** Joins independent labels on one line, skipping absent ones. It is not for the parts of a sentence. */
export function joinLabels(...labels: (string | undefined)[]): string {
    return labels.filter(Boolean).join(LABEL_SEPARATOR);
}
