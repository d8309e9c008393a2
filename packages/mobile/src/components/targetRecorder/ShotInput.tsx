import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findDominantDirection, getShotOffset } from '../../domain/dispersion';
import type { Offset, Shot } from '../../domain/types';
import { calculateDistanceCm, isTapInOffset } from '../../domain/zones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { joinLabels } from '../../i18n/joinLabels';
import { SegmentedControl } from '../common/SegmentedControl';
import { DEFAULT_VIEW_RADIUS_CM, WIDE_VIEW_RADIUS_CM } from '../puttingGreen/greenGeometry';
import { AchievementBadge } from '../recorder/AchievementBadge';
import { DrawingArea } from '../recorder/DrawingArea';
import { RecorderStatusLine, type RecorderStatus } from '../recorder/RecorderStatusLine';
import { InteractiveGreen, type DragState } from './InteractiveGreen';

const DRAG_HINT_KEYS = { inside: 'green.dragHint', outside: 'green.dragCancelHint' } as const;

interface ShotInputProps {
    shots: readonly Shot[];
    onRecord: (offset: Offset) => void;
}

function useShotStatus(shot: Shot | undefined): RecorderStatus {
    const { t } = useTranslation();
    const { formatProximity } = useLocale();
    if (!shot) return { title: t('green.firstShotHint') };
    const offset = getShotOffset(shot);
    if (!offset) return { title: t('zones.tapIn'), detail: t('zones.holed') };
    const distance = formatProximity(calculateDistanceCm(offset));
    const direction = findDominantDirection([offset]);
    return {
        title: t(isTapInOffset(offset) ? 'zones.tapIn' : 'zones.out'),
        detail: direction ? t(`green.position.${direction}`, { distance }) : distance,
    };
}

export function ShotInput({ shots, onRecord }: ShotInputProps): ReactNode {
    const { t } = useTranslation();
    const { formatRadius } = useLocale();
    const [radiusCm, setRadiusCm] = useState(DEFAULT_VIEW_RADIUS_CM);
    const [dragState, setDragState] = useState<DragState>(null);
    const lastShot = shots.at(-1);
    const shotStatus = useShotStatus(lastShot);
    useAnnouncement(joinLabels(shotStatus.title, shotStatus.detail), shots.length);

    const status = dragState ? { title: t(DRAG_HINT_KEYS[dragState]) } : shotStatus;
    const radiusSwitch = (
        <SegmentedControl
            variant="surface"
            accessibilityLabel={t('green.viewRadius')}
            options={[DEFAULT_VIEW_RADIUS_CM, WIDE_VIEW_RADIUS_CM].map((value) => ({ value, label: formatRadius(value) }))}
            selectedValue={radiusCm}
            onSelect={setRadiusCm}
        />
    );
    return (
        <>
            <RecorderStatusLine {...status} accessory={radiusSwitch} />
            <DrawingArea
                renderDrawing={(size) => (
                    <InteractiveGreen
                        size={size}
                        radiusCm={radiusCm}
                        shots={shots}
                        onRecord={onRecord}
                        onDragStateChange={setDragState}
                    />
                )}
            >
                {lastShot?.zone === 'holed' && (
                    <AchievementBadge key={lastShot.id} icon="flag-variant" label={t('green.holedCelebration')} />
                )}
            </DrawingArea>
        </>
    );
}
