import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radii, useAppTheme, type ColorRole } from '../../styles/theme';
import { AppText } from './AppText';
import type { OptionListProps } from './OptionList';

const SEGMENT_PADDING = 4;
const COLOR_ROLES = {
    header: { track: 'headerContainer', label: 'onHeader', selected: 'onHeader', selectedLabel: 'header' },
    surface: { track: 'surfaceVariant', label: 'onSurfaceVariant', selected: 'surface', selectedLabel: 'onSurface' },
} satisfies Record<string, Record<string, ColorRole>>;

interface SegmentedControlProps<Value> extends OptionListProps<Value> {
    accessibilityLabel: string;
    variant: keyof typeof COLOR_ROLES;
}

export function SegmentedControl<Value>({
    options,
    selectedValue,
    onSelect,
    accessibilityLabel,
    variant,
}: SegmentedControlProps<Value>): ReactNode {
    const { colors } = useAppTheme();
    const roles = COLOR_ROLES[variant];
    return (
        <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, { backgroundColor: colors[roles.track] }]}>
            {options.map(({ value, label }) => {
                const isSelected = value === selectedValue;
                return (
                    <TouchableRipple
                        key={String(value)}
                        borderless
                        role="radio"
                        aria-label={label}
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        style={[styles.segment, variant === 'header' && layout.grow]}
                    >
                        <View style={[styles.indicator, { backgroundColor: colors[isSelected ? roles.selected : 'transparent'] }]}>
                            <AppText variant="titleSmall" color={isSelected ? roles.selectedLabel : roles.label}>
                                {label}
                            </AppText>
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.field },
    segment: { padding: SEGMENT_PADDING, borderRadius: radii.field },
    indicator: {
        minHeight: MIN_TOUCH_SIZE - 2 * SEGMENT_PADDING,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 10,
        borderRadius: 10,
    },
});
