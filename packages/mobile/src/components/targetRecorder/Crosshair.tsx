import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { clampValue } from '../../domain/clampValue';
import { calculateDistanceCm, classifyOffset } from '../../domain/zones';
import { useLocale } from '../../hooks/useLocale';
import { joinLabels } from '../../i18n/joinLabels';
import { drawingColors, radii } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { toOffset, type GreenViewport, type Point } from '../puttingGreen/greenGeometry';

const LABEL_WIDTH = 184;
const LABEL_OFFSET_Y = 84;

interface CrosshairProps {
    viewport: GreenViewport;
    point: Point;
}

export function Crosshair({ viewport, point }: CrosshairProps): ReactNode {
    const { t } = useTranslation();
    const { formatProximity } = useLocale();
    const { width, height } = viewport;
    const offset = toOffset(viewport, point);
    const labelPosition = {
        left: clampValue(point.x - LABEL_WIDTH / 2, 4, width - LABEL_WIDTH - 4),
        top: point.y - LABEL_OFFSET_Y,
    };
    return (
        <View style={styles.overlay}>
            <Svg width={width} height={height}>
                <Path d={`M0 ${point.y} H${width} M${point.x} 0 V${height}`} stroke={drawingColors.amber} strokeWidth={1.5} />
                <Circle cx={point.x} cy={point.y} r={26} fill={drawingColors.white} fillOpacity={0.28} />
                <Circle cx={point.x} cy={point.y} r={7} fill={drawingColors.amber} stroke={drawingColors.navy} strokeWidth={1.5} />
            </Svg>
            <View style={[styles.label, labelPosition]}>
                <AppText variant="titleSmall" color="onHeader" align="center" maxFontSizeMultiplier={1}>
                    {joinLabels(formatProximity(calculateDistanceCm(offset)), t(`zones.${classifyOffset(offset)}`))}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    label: {
        position: 'absolute',
        width: LABEL_WIDTH,
        paddingVertical: 8,
        borderRadius: radii.pill,
        backgroundColor: drawingColors.navy,
    },
});
