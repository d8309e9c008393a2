import { memo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Offset } from '../../domain/types';
import { isTapInOffset } from '../../domain/zones';
import { drawingColors } from '../../styles/theme';
import { containsPoint, toPoint, type GreenViewport } from './greenGeometry';

interface BallMarkerProps extends Offset {
    viewport: GreenViewport;
    radius: number;
    opacity: number;
}

/** Draws a ball, or an arrow at the green's edge for a ball outside the drawing. */
export const BallMarker = memo(function BallMarker({ viewport, xCm, yCm, radius, opacity }: BallMarkerProps): ReactNode {
    const { white, navy } = drawingColors;
    const colors = isTapInOffset({ xCm, yCm }) ? { fill: white, stroke: navy } : { fill: navy, stroke: white };
    const paint = { ...colors, opacity, strokeWidth: Math.max(0.7, radius / 5) };
    const point = toPoint(viewport, { xCm, yCm });
    if (containsPoint(viewport, point)) return <Circle testID="ball-marker" cx={point.x} cy={point.y} r={radius} {...paint} />;

    const { center, radiusPx } = viewport;
    const bearingDegrees = (Math.atan2(xCm, yCm) * 180) / Math.PI;
    const transform = `translate(${center.x} ${center.y}) rotate(${bearingDegrees})`;
    return (
        <Path
            testID="edge-arrow"
            d={`M0 ${-radiusPx - 6} l8 16 l-8 -4 l-8 4 Z`}
            transform={transform}
            strokeLinejoin="round"
            {...paint}
        />
    );
});
