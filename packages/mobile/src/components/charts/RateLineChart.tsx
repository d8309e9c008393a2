import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { clampValue } from '../../domain/clampValue';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useAppTheme } from '../../styles/theme';
import { DrawingLabel } from '../puttingGreen/DrawingLabel';
import { CHART_HEIGHT, createLineChartScale, PLOT_BOTTOM, PLOT_LEFT } from './lineChartGeometry';

const AXIS_LABEL_POSITIONS = [0, 1 / 3, 2 / 3, 1];

interface RateLineChartProps {
    /** A null rate has no point. At least one must be non-null. */
    rates: readonly (number | null)[];
    axisLabels: readonly string[];
    selectedIndex: number;
    /** What a screen reader says for the selected item. */
    selectionSummary: string;
    onSelect: (index: number) => void;
}

export function RateLineChart({ rates, axisLabels, selectedIndex, selectionSummary, onSelect }: RateLineChartProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatPercent } = useLocale();
    const width = useScreenSize().cardContentWidth;
    const { tickRates, getX, getY, getNearestIndex } = createLineChartScale(rates, width);
    const lastIndex = rates.length - 1;
    const labeledIndexes = AXIS_LABEL_POSITIONS.map((position) => Math.round(position * lastIndex));
    const points = rates.flatMap((rate, index) => (rate === null ? [] : [{ index, x: getX(index), y: getY(rate) }]));
    const selectedPoint = points.find(({ index }) => index === selectedIndex);
    const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;

    function selectAtTouch({ x }: { x: number }): void {
        onSelect(getNearestIndex(x));
    }

    function selectAdjacent(event: AccessibilityActionEvent): void {
        onSelect(clampValue(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1), 0, lastIndex));
    }

    const gesture = Gesture.Race(
        Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-12, 12]).onUpdate(selectAtTouch),
        Gesture.Tap().runOnJS(true).onEnd(selectAtTouch).withTestId('chart-tap')
    );
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={t('insights.chartLabel')}
                aria-valuetext={selectionSummary}
                accessibilityActions={[
                    { name: 'increment', label: t('insights.nextPeriod') },
                    { name: 'decrement', label: t('insights.previousPeriod') },
                ]}
                onAccessibilityAction={selectAdjacent}
            >
                <Svg width={width} height={CHART_HEIGHT}>
                    {tickRates.map((rate) => (
                        <G key={rate}>
                            <Line x1={PLOT_LEFT} x2={width} y1={getY(rate)} y2={getY(rate)} stroke={colors.outlineVariant} />
                            <DrawingLabel y={getY(rate) + 4} textAnchor="start" fill={colors.onSurfaceVariant}>
                                {formatPercent(rate)}
                            </DrawingLabel>
                        </G>
                    ))}
                    {axisLabels.map(
                        (label, index) =>
                            labeledIndexes.includes(index) && (
                                <DrawingLabel
                                    key={index}
                                    x={index === lastIndex ? width : getX(index)}
                                    y={CHART_HEIGHT - 6}
                                    textAnchor={index === lastIndex ? 'end' : 'middle'}
                                    fill={colors.onSurfaceVariant}
                                >
                                    {label}
                                </DrawingLabel>
                            )
                    )}
                    <Path d={`${linePath} V${PLOT_BOTTOM} H${points[0]?.x} Z`} fill={colors.primary} fillOpacity={0.12} />
                    <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" />
                    <Path
                        d={`M${getX(selectedIndex)} ${selectedPoint?.y ?? 0} V${PLOT_BOTTOM}`}
                        stroke={colors.primary}
                        strokeDasharray="3 3"
                    />
                    {points.map(({ index, x, y }) => (
                        <Circle
                            key={index}
                            testID="chart-point"
                            cx={x}
                            cy={y}
                            r={3.5}
                            fill={colors.surface}
                            stroke={colors.primary}
                            strokeWidth={1.8}
                        />
                    ))}
                    {selectedPoint && (
                        <Circle
                            cx={selectedPoint.x}
                            cy={selectedPoint.y}
                            r={7}
                            fill={colors.tertiary}
                            stroke={colors.onSurface}
                            strokeWidth={2}
                        />
                    )}
                </Svg>
            </View>
        </GestureDetector>
    );
}
