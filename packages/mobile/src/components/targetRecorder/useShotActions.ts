import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionInfo } from 'react-native';
import type { Offset } from '../../domain/types';

const ZONE_DISTANCES = [
    { zone: 'ft1', distanceCm: 20 },
    { zone: 'ft3', distanceCm: 60 },
    { zone: 'out', distanceCm: 150 },
] as const;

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

/** Returns the screen-reader actions that replace a tap on the green: one for each zone and side. */
export function useShotActions(): ShotAction[] {
    const { t } = useTranslation();
    return useMemo(
        () =>
            ZONE_DISTANCES.flatMap(({ zone, distanceCm }) =>
                SIDE_VECTORS.map(({ side, x, y }) => ({
                    action: { name: `${zone}-${side}`, label: t(`green.position.${side}`, { distance: t(`zones.${zone}`) }) },
                    offset: { xCm: x * distanceCm, yCm: y * distanceCm },
                }))
            ),
        [t]
    );
}
