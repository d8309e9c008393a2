import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionInfo } from 'react-native';
import type { Offset } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';

const DISTANCES_CM = [20, 60, 150, 300, 600];

const SIDE_VECTORS = [
    { side: 'short', x: 0, y: -1 },
    { side: 'long', x: 0, y: 1 },
    { side: 'left', x: -1, y: 0 },
    { side: 'right', x: 1, y: 0 },
] as const;

interface ShotAction {
    action: AccessibilityActionInfo;
    offset: Offset;
}

/** Returns the screen-reader actions that replace a tap on the green: one for each distance and side. */
export function useShotActions(): ShotAction[] {
    const { t } = useTranslation();
    const { formatProximity } = useLocale();
    return useMemo(
        () =>
            DISTANCES_CM.flatMap((distanceCm) =>
                SIDE_VECTORS.map(({ side, x, y }) => ({
                    action: {
                        name: `${side}-${distanceCm}`,
                        label: t(`green.position.${side}`, { distance: formatProximity(distanceCm) }),
                    },
                    offset: { xCm: x * distanceCm, yCm: y * distanceCm },
                }))
            ),
        [t, formatProximity]
    );
}
