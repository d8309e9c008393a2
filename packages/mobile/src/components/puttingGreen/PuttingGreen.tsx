import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { clampValue } from '../../domain/clampValue';
import type { Offset } from '../../domain/types';
import { drawingColors, radii } from '../../styles/theme';
import { BallMarker } from './BallMarker';
import { GreenAnnotations } from './GreenAnnotations';
import type { GreenViewport } from './greenGeometry';
import { GreenSurface } from './GreenSurface';

const OPAQUE_BALL_COUNT = 15;
const OPACITY_STEP = 0.04;
const MIN_OPACITY = 0.22;

interface PuttingGreenProps {
    viewport: GreenViewport;
    /** Oldest first. */
    offsets: readonly Offset[];
    /** A recorder fades older balls. A thumbnail has no rough and no annotations. */
    variant: 'recorder' | 'map' | 'thumbnail';
    /** SVG elements drawn above the balls. */
    children?: ReactNode;
}

function getBallOpacity(newerBallCount: number): number {
    return clampValue(1 - (newerBallCount - OPAQUE_BALL_COUNT) * OPACITY_STEP, MIN_OPACITY, 1);
}

export function PuttingGreen({ viewport, offsets, variant, children }: PuttingGreenProps): ReactNode {
    const { width, height, radiusPx, pixelsPerCm } = viewport;
    const isThumbnail = variant === 'thumbnail';
    const ballRadii = { recorder: clampValue(9 * pixelsPerCm, 4.5, 7), map: clampValue(8 * pixelsPerCm, 3, 6), thumbnail: 2.4 };
    return (
        <Svg width={width} height={height}>
            {!isThumbnail && <Rect width={width} height={height} rx={radii.drawing} fill={drawingColors.rough} />}
            <GreenSurface viewport={viewport} fringeWidth={isThumbnail ? width / 2 - radiusPx : 7} />
            {!isThumbnail && <GreenAnnotations viewport={viewport} />}
            {offsets.map((offset, index) => (
                <BallMarker
                    key={index}
                    viewport={viewport}
                    {...offset}
                    radius={ballRadii[variant]}
                    opacity={variant === 'recorder' ? getBallOpacity(offsets.length - 1 - index) : 1}
                />
            ))}
            {children}
        </Svg>
    );
}
