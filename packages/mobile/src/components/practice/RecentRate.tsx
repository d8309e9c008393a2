import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listLatestTargetShots } from '../../domain/dispersion';
import { calculateTapInRate } from '../../domain/shotSummary';
import { summarizeLastSevenDays } from '../../domain/totals';
import { useLocale } from '../../hooks/useLocale';
import { useRestoreProgress } from '../../hooks/useRestoreProgress';
import { useScreenSize } from '../../hooks/useScreenSize';
import { selectToday } from '../../state/app/appSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';
import { TrendBadge } from '../common/TrendBadge';
import { GreenThumbnail } from '../puttingGreen/GreenThumbnail';

const THUMBNAIL_SHOT_COUNT = 60;

export function RecentRate(): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useLocale();
    const { isNarrow, isShort } = useScreenSize();
    const history = useAppSelector(selectHistory);
    const today = useAppSelector(selectToday);
    const restoreProgress = useRestoreProgress();
    const recent = useMemo(() => summarizeLastSevenDays(history, today), [history, today]);

    function getMessage(): { title: string; hint: string } | null {
        if (restoreProgress) return restoreProgress;
        if (history.length === 0) return { title: t('practice.emptyTitle'), hint: t('practice.emptyHint') };
        return recent.shotCount === 0 ? { title: t('practice.noRecentTitle'), hint: t('practice.noRecentHint') } : null;
    }

    const message = getMessage();
    return (
        <Row>
            {message ? (
                <View style={styles.text}>
                    <AppText variant={isNarrow ? 'headlineSmall' : 'headlineMedium'} color="onHeader">
                        {message.title}
                    </AppText>
                    <AppText color="onHeaderVariant">{message.hint}</AppText>
                </View>
            ) : (
                <View style={styles.text}>
                    <Caption variant="labelLarge" color="onHeaderVariant">
                        {t('practice.rateLabel')}
                    </Caption>
                    <NumericText
                        variant={isNarrow || isShort ? 'displayMedium' : 'displayLarge'}
                        color="tertiary"
                        maxFontSizeMultiplier={1}
                        style={styles.rate}
                    >
                        {formatPercent(calculateTapInRate(recent))}
                    </NumericText>
                    <Caption color="onHeaderVariant">
                        {t('practice.tapInSummary', { tapInCount: recent.tapInCount, count: recent.shotCount })}
                    </Caption>
                    <TrendBadge pointDifference={recent.pointDifference} baseline="previousDays" />
                </View>
            )}
            <GreenThumbnail size={isNarrow ? 96 : 148} shots={listLatestTargetShots(recent.sessions, THUMBNAIL_SHOT_COUNT)} />
        </Row>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1, alignItems: 'flex-start', gap: 6 },
    rate: { marginTop: -12, marginBottom: -10 },
});
