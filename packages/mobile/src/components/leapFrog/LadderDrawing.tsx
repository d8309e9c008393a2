import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import type { Ladder } from '../../domain/ladders';
import { joinLabels } from '../../i18n/joinLabels';
import { drawingColors, radii } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { Size } from '../puttingGreen/greenGeometry';
import { LadderBalls } from './LadderBalls';
import { createLadderLayout } from './ladderGeometry';

const SIDE_MARGIN = 14;
const LABEL_HEIGHT = 28;
const BAND_COUNT = 8;
const STRIPE_INDEXES = [0, 2, 4, 6];

interface LineLabelProps {
    label: string;
    y: number;
    backgroundColor: string;
}

function LineLabel({ label, y, backgroundColor }: LineLabelProps): ReactNode {
    return (
        <View style={[styles.label, { top: y - LABEL_HEIGHT / 2, backgroundColor }]}>
            <AppText variant="labelLarge" color="onTertiary" maxFontSizeMultiplier={1}>
                {label}
            </AppText>
        </View>
    );
}

interface LadderDrawingProps {
    size: Size;
    ladder: Ladder | undefined;
    /** 0 hides the dashed line. */
    bestBefore: number;
}

export function LadderDrawing({ size, ladder, bestBefore }: LadderDrawingProps): ReactNode {
    const { t } = useTranslation();
    const { width, height } = size;
    const { amber, white } = drawingColors;
    const runLength = ladder?.runLength ?? 0;
    const ladderLayout = createLadderLayout(size, Math.max(runLength, bestBefore));
    const markY = ladderLayout.getStepPoint(0).y;
    const bestY = ladderLayout.getStepPoint(bestBefore).y;
    const bestLabel = bestBefore > 0 ? t('leapFrog.bestLine', { run: bestBefore }) : undefined;
    const lineProps = { x1: SIDE_MARGIN + LABEL_HEIGHT, x2: width - SIDE_MARGIN, strokeWidth: 2 };
    return (
        <View
            accessible
            role="img"
            aria-label={joinLabels(t('leapFrog.endedRun', { run: runLength }), bestLabel)}
            style={styles.drawing}
        >
            <Svg width={width} height={height}>
                {STRIPE_INDEXES.map((index) => (
                    <Rect
                        key={index}
                        y={(index * height) / BAND_COUNT}
                        width={width}
                        height={height / BAND_COUNT}
                        fill={drawingColors.stripe}
                    />
                ))}
                <Line {...lineProps} y1={markY} y2={markY} stroke={white} />
                {bestLabel && <Line {...lineProps} y1={bestY} y2={bestY} stroke={amber} strokeDasharray="6 6" />}
                <LadderBalls ladder={ladder} ladderLayout={ladderLayout} />
            </Svg>
            <LineLabel label={t('leapFrog.mark')} y={markY} backgroundColor={white} />
            {bestLabel && <LineLabel label={bestLabel} y={Math.min(bestY, markY - LABEL_HEIGHT - 2)} backgroundColor={amber} />}
        </View>
    );
}

const styles = StyleSheet.create({
    drawing: { borderRadius: radii.drawing, overflow: 'hidden', backgroundColor: drawingColors.green },
    label: {
        position: 'absolute',
        left: SIDE_MARGIN,
        height: LABEL_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: 10,
        borderRadius: radii.pill,
    },
});
