import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

const TABS = [
    { routeName: 'index', labelKey: 'tabs.practice', icon: 'golf' },
    { routeName: 'sessions', labelKey: 'tabs.sessions', icon: 'format-list-bulleted' },
    { routeName: 'insights', labelKey: 'tabs.insights', icon: 'chart-line' },
    { routeName: 'settings', labelKey: 'tabs.settings', icon: 'cog-outline' },
] as const;

/** Unlike the navigator's own bar, it grows with the text size and gives a long label more width. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
            ]}
        >
            {TABS.map(({ routeName, labelKey, icon }) => {
                const isSelected = state.routes[state.index]?.name === routeName;
                const color = isSelected ? 'primary' : 'onSurfaceVariant';
                return (
                    <TouchableRipple
                        key={routeName}
                        role="tab"
                        aria-label={t(labelKey)}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(routeName)}
                        style={styles.tab}
                    >
                        <View style={styles.tabContent}>
                            <AppIcon name={icon} color={color} size={26} />
                            <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={1.15}>
                                {t(labelKey)}
                            </AppText>
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
    tab: { flexGrow: 1, minWidth: '22%' },
    tabContent: { alignItems: 'center', paddingTop: 7, paddingBottom: 6 },
});
