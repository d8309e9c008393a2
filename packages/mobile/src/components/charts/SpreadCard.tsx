import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { calculateMeanOffset, countMissSides, findMissBias, listMissOffsets } from '../../domain/dispersion';
import { summarizeTargetShots } from '../../domain/shotSummary';
import type { Shot } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { drawingColors } from '../../styles/theme';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';
import { SurfaceCard } from '../common/SurfaceCard';
import { calculateFittingRadiusCm, createGreenViewport, toPoint, type Point } from '../puttingGreen/greenGeometry';
import { PuttingGreen } from '../puttingGreen/PuttingGreen';
import { MissAxisBar } from './MissAxisBar';

function MeanMarker({ x, y }: Point): ReactNode {
    return (
        <Path
            testID="mean-marker"
            d={`M${x} ${y - 8} l8 8 l-8 8 l-8 -8 Z`}
            fill={drawingColors.amber}
            stroke={drawingColors.navy}
            strokeWidth={1.4}
        />
    );
}

interface LegendItemProps {
    label: string;
    /** An SVG symbol centred on (0, 0). */
    children: ReactNode;
}

function LegendItem({ label, children }: LegendItemProps): ReactNode {
    return (
        <Row gap={3}>
            <Svg width={18} height={18} viewBox="-10 -10 20 20">
                {children}
            </Svg>
            <Caption variant="labelMedium">{label}</Caption>
        </Row>
    );
}

interface SpreadCardProps {
    /** Target shots. */
    shots: readonly Shot[];
    /** Says which shots are shown. */
    caption?: string;
}

export const SpreadCard = memo(function SpreadCard({ shots, caption }: SpreadCardProps): ReactNode {
    const { t } = useTranslation();
    const { cardContentWidth } = useScreenSize();
    const { amber, navy, white } = drawingColors;
    const { tapInCount, zoneCounts } = summarizeTargetShots(shots);
    const offsets = listMissOffsets(shots);
    const viewport = createGreenViewport(
        { width: cardContentWidth, height: cardContentWidth + 28 },
        calculateFittingRadiusCm(offsets)
    );
    const meanOffset = calculateMeanOffset(offsets);
    const sideCounts = countMissSides(offsets);
    const bias = findMissBias(offsets);
    const biasSentence = bias ? t(`spread.bias.${bias}`) : undefined;
    return (
        <SurfaceCard title={t('spread.title')} subtitle={offsets.length === 0 ? t('spread.allHoled') : biasSentence}>
            <View accessible role="img" aria-label={t('spread.summary', { tapInCount, outCount: zoneCounts.out })}>
                <PuttingGreen variant="map" viewport={viewport} offsets={offsets}>
                    {zoneCounts.holed > 0 && (
                        <Circle cx={viewport.center.x} cy={viewport.center.y} r={5} fill={amber} stroke={navy} strokeWidth={2} />
                    )}
                    {meanOffset && <MeanMarker {...toPoint(viewport, meanOffset)} />}
                </PuttingGreen>
            </View>
            {offsets.length > 0 && (
                <View aria-hidden style={styles.legend}>
                    {zoneCounts.holed > 0 && (
                        <LegendItem label={t('zones.holed')}>
                            <Circle r={6} fill={amber} stroke={navy} strokeWidth={2} />
                        </LegendItem>
                    )}
                    <LegendItem label={t('zones.tapIn')}>
                        <Circle r={6} fill={white} stroke={navy} strokeWidth={1.4} />
                    </LegendItem>
                    <LegendItem label={t('zones.out')}>
                        <Circle r={6} fill={navy} stroke={white} strokeWidth={1.4} />
                    </LegendItem>
                    {meanOffset && (
                        <LegendItem label={t('spread.meanPosition')}>
                            <MeanMarker x={0} y={0} />
                        </LegendItem>
                    )}
                </View>
            )}
            <MissAxisBar sideCounts={sideCounts} startSide="left" endSide="right" />
            <MissAxisBar sideCounts={sideCounts} startSide="short" endSide="long" />
            {caption !== undefined && <Caption>{caption}</Caption>}
        </SurfaceCard>
    );
});

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12, rowGap: 4 },
});
