import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { FT1_RADIUS_CM, FT3_RADIUS_CM } from '../../domain/zones';
import { drawingColors } from '../../styles/theme';
import { buildStripesPath, type GreenViewport } from './greenGeometry';

const HOLE_RADIUS_CM = 7;

interface GreenSurfaceProps {
    viewport: GreenViewport;
    fringeWidth: number;
}

export function GreenSurface({ viewport: { center, radiusPx, pixelsPerCm }, fringeWidth }: GreenSurfaceProps): ReactNode {
    const { white } = drawingColors;
    const ringWidth = radiusPx > 100 ? 2 : 1.2;
    return (
        <G transform={`translate(${center.x} ${center.y})`}>
            <Circle r={radiusPx + fringeWidth} fill={drawingColors.fringe} />
            <Circle r={radiusPx} fill={drawingColors.green} />
            <Path d={buildStripesPath(radiusPx)} fill={drawingColors.stripe} transform="rotate(32)" />
            <Circle r={FT3_RADIUS_CM * pixelsPerCm} fill={white} fillOpacity={0.15} stroke={white} strokeWidth={ringWidth} />
            <Circle r={FT1_RADIUS_CM * pixelsPerCm} fill={white} fillOpacity={0.2} stroke={white} strokeWidth={ringWidth * 0.6} />
            <Circle r={Math.max(2, HOLE_RADIUS_CM * pixelsPerCm)} fill={drawingColors.navy} />
        </G>
    );
}
