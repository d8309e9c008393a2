import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { drawingColors } from '../../styles/theme';
import type { Point } from './greenGeometry';

interface FlagstickProps {
    base: Point;
    height: number;
}

export function Flagstick({ base, height }: FlagstickProps): ReactNode {
    const top = base.y - height;
    const flagWidth = 8 + height * 0.32;
    const flagHalfHeight = flagWidth * 0.36;
    return (
        <>
            <Path
                d={`M${base.x} ${top} l${flagWidth} ${flagHalfHeight} l${-flagWidth} ${flagHalfHeight} Z`}
                fill={drawingColors.amber}
            />
            <Line
                x1={base.x}
                y1={base.y}
                x2={base.x}
                y2={top}
                stroke={drawingColors.chalk}
                strokeWidth={1 + height / 36}
                strokeLinecap="round"
            />
        </>
    );
}
