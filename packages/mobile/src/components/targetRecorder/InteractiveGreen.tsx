import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { listMissOffsets } from '../../domain/dispersion';
import type { Offset, Shot } from '../../domain/types';
import { containsPoint, createGreenViewport, toOffset, type Point, type Size } from '../puttingGreen/greenGeometry';
import { PuttingGreen } from '../puttingGreen/PuttingGreen';
import { Crosshair } from './Crosshair';
import { LastShotRing } from './LastShotRing';
import { useShotActions } from './useShotActions';

const DRAG_THRESHOLD_PX = 8;
const LONG_PRESS_DURATION_MS = 220;

export type DragState = 'inside' | 'outside' | null;

interface InteractiveGreenProps {
    size: Size;
    radiusCm: number;
    shots: readonly Shot[];
    onRecord: (offset: Offset) => void;
    onDragStateChange: (dragState: DragState) => void;
}

export function InteractiveGreen({ size, radiusCm, shots, onRecord, onDragStateChange }: InteractiveGreenProps): ReactNode {
    const { t } = useTranslation();
    const shotActions = useShotActions();
    const [dragPoint, setDragPoint] = useState<Point | null>(null);
    const viewport = useMemo(() => createGreenViewport(size, radiusCm), [size, radiusCm]);
    // A drag renders on every move; the same element lets React skip the balls.
    const green = useMemo(
        () => <PuttingGreen variant="recorder" viewport={viewport} offsets={listMissOffsets(shots)} />,
        [viewport, shots]
    );
    const lastShot = shots.at(-1);

    function updateDrag({ x, y }: Point): void {
        const isInside = containsPoint(viewport, { x, y });
        setDragPoint(isInside ? { x, y } : null);
        onDragStateChange(isInside ? 'inside' : 'outside');
    }

    function endTouch(point: Point, isCompleted: boolean): void {
        setDragPoint(null);
        onDragStateChange(null);
        if (isCompleted && containsPoint(viewport, point)) onRecord(toOffset(viewport, point));
    }

    function createDragGesture(): PanGesture {
        return Gesture.Pan().runOnJS(true).maxPointers(1).onStart(updateDrag).onUpdate(updateDrag).onEnd(endTouch);
    }

    function recordActionShot(event: AccessibilityActionEvent): void {
        const shotAction = shotActions.find(({ action }) => action.name === event.nativeEvent.actionName);
        if (shotAction) onRecord(shotAction.offset);
    }

    // The gesture is on the container: on iOS, a touch on an SVG element has coordinates relative to that element.
    const gesture = Gesture.Race(
        createDragGesture().minDistance(DRAG_THRESHOLD_PX).withTestId('green-drag'),
        createDragGesture().activateAfterLongPress(LONG_PRESS_DURATION_MS),
        Gesture.Tap().runOnJS(true).onEnd(endTouch).withTestId('green-tap')
    );
    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="img"
                aria-label={t('green.label')}
                accessibilityActions={shotActions.map(({ action }) => action)}
                onAccessibilityAction={recordActionShot}
            >
                {green}
                {lastShot && <LastShotRing key={lastShot.id} viewport={viewport} shot={lastShot} />}
                {dragPoint && <Crosshair viewport={viewport} point={dragPoint} />}
            </View>
        </GestureDetector>
    );
}
