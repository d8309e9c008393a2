import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { FT1_RADIUS_CM, FT3_RADIUS_CM } from '../../domain/zones';
import { useLocale } from '../../hooks/useLocale';
import { drawingColors } from '../../styles/theme';
import { DrawingLabel } from './DrawingLabel';
import { Flagstick } from './Flagstick';
import { listGuideRadiiCm, type GreenViewport } from './greenGeometry';

/** Below these radii of the 3 ft ring, an annotation would cover the ring or its neighbour. */
const MIN_RADIUS_FOR_OUTER_LABEL_PX = 20;
const MIN_RADIUS_FOR_INNER_LABEL_PX = 40;

interface GreenAnnotationsProps {
    viewport: GreenViewport;
}

export function GreenAnnotations({ viewport }: GreenAnnotationsProps): ReactNode {
    const { center, radiusCm, radiusPx, pixelsPerCm } = viewport;
    const { t } = useTranslation();
    const { formatRadius } = useLocale();
    const ft3RadiusPx = FT3_RADIUS_CM * pixelsPerCm;
    const guideRadiiCm = listGuideRadiiCm(viewport);
    const originY = Math.min(center.y - 10, radiusPx + 40);
    return (
        <G transform={`translate(${center.x} ${center.y})`}>
            <DrawingLabel y={17 - radiusPx}>{formatRadius(radiusCm)}</DrawingLabel>
            {guideRadiiCm.map((guideRadiusCm) => (
                <G key={guideRadiusCm}>
                    <Circle
                        r={guideRadiusCm * pixelsPerCm}
                        fill="none"
                        stroke={drawingColors.white}
                        strokeOpacity={0.5}
                        strokeDasharray="3 5"
                    />
                    <DrawingLabel y={-guideRadiusCm * pixelsPerCm - 4}>{formatRadius(guideRadiusCm)}</DrawingLabel>
                </G>
            ))}
            {ft3RadiusPx >= MIN_RADIUS_FOR_OUTER_LABEL_PX && (
                <DrawingLabel y={-ft3RadiusPx - 6}>{t('units.feet', { value: '3' })}</DrawingLabel>
            )}
            {ft3RadiusPx >= MIN_RADIUS_FOR_INNER_LABEL_PX && (
                <>
                    <DrawingLabel y={FT1_RADIUS_CM * pixelsPerCm + 14}>{t('units.feet', { value: '1' })}</DrawingLabel>
                    <Flagstick base={{ x: 0, y: 0 }} height={ft3RadiusPx / 2} />
                </>
            )}
            <Path d={`M0 ${originY - 24} l6 8 h-12 Z`} fill={drawingColors.white} />
            <DrawingLabel y={originY}>{t('green.origin')}</DrawingLabel>
        </G>
    );
}
