import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MAX_DISTANCE_M, MIN_DISTANCE_M } from '../../domain/limits';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, useAppTheme } from '../../styles/theme';
import { Caption } from '../common/Caption';
import { IconAction } from '../common/IconAction';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';
import { SurfaceCard } from '../common/SurfaceCard';
import { DistanceIllustration } from './DistanceIllustration';

const STEP_BUTTON_SIZE = 52;

interface DistanceCardProps {
    distanceM: number;
    onChange: (distanceM: number) => void;
}

export function DistanceCard({ distanceM, onChange }: DistanceCardProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatDistance, unitSystem } = useLocale();
    const { isNarrow, isShort } = useScreenSize();

    function changeDistance(stepM: number): void {
        onChange(distanceM + stepM);
        AccessibilityInfo.announceForAccessibility(formatDistance(distanceM + stepM));
    }

    return (
        <SurfaceCard title={t('setup.distance')}>
            {!(isNarrow && isShort) && <DistanceIllustration distanceM={distanceM} />}
            <Row style={layout.spaceBetween}>
                <IconAction
                    icon="minus"
                    label={t('setup.decreaseDistance')}
                    tone="primaryContainer"
                    size={STEP_BUTTON_SIZE}
                    isDisabled={distanceM <= MIN_DISTANCE_M}
                    onPress={() => changeDistance(-1)}
                />
                <View style={layout.center}>
                    <NumericText variant={isNarrow ? 'displaySmall' : 'displayMedium'}>{formatDistance(distanceM)}</NumericText>
                    <Caption variant="labelLarge">
                        {formatDistance(distanceM, unitSystem === 'metric' ? 'imperial' : 'metric')}
                    </Caption>
                </View>
                <IconAction
                    icon="plus"
                    label={t('setup.increaseDistance')}
                    tone="primaryContainer"
                    size={STEP_BUTTON_SIZE}
                    isDisabled={distanceM >= MAX_DISTANCE_M}
                    onPress={() => changeDistance(1)}
                />
            </Row>
            <Slider
                accessibilityLabel={t('setup.distance')}
                accessibilityValue={{ text: formatDistance(distanceM) }}
                minimumValue={MIN_DISTANCE_M}
                maximumValue={MAX_DISTANCE_M}
                step={1}
                value={distanceM}
                onValueChange={onChange}
                tapToSeek
                thumbSize={28}
                thumbTintColor={colors.primary}
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.outlineVariant}
                style={styles.slider}
            />
            <Row aria-hidden style={layout.spaceBetween}>
                <Caption variant="labelMedium">{formatDistance(MIN_DISTANCE_M)}</Caption>
                <Caption variant="labelMedium">{formatDistance(MAX_DISTANCE_M)}</Caption>
            </Row>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    // In a row, Android's native slider stretches to the full height, which is its touch area.
    slider: { flexDirection: 'row', height: MIN_TOUCH_SIZE, marginVertical: -10 },
});
