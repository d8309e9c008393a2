import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStatusNotice } from '../../hooks/useStatusNotice';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';
import { TONES } from './tones';

const NOTICE_STYLES = {
    offline: { icon: 'cloud-off-outline', ...TONES.tertiaryContainer },
    storageError: { icon: 'alert-circle-outline', ...TONES.error },
} as const;

interface StatusBannerProps {
    style?: StyleProp<ViewStyle>;
}

export function StatusBanner({ style }: StatusBannerProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const notice = useStatusNotice();
    if (!notice) return null;
    const { icon, background, content } = NOTICE_STYLES[notice];
    return (
        <Row gap={8} style={[styles.banner, { backgroundColor: colors[background] }, style]}>
            <AppIcon name={icon} color={content} size={18} />
            <AppText variant="labelLarge" color={content} numberOfLines={2} adjustsFontSizeToFit style={layout.shrink}>
                {t(`status.${notice}`)}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    banner: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 10, paddingVertical: 2 },
});
