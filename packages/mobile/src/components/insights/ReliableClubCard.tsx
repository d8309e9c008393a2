import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClubRanking, ClubStatistics } from '../../domain/clubStatistics';
import { isRateDifferenceSignificant } from '../../domain/confidenceIntervals';
import { useClubName } from '../../hooks/useClubName';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { radii, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { IconTile } from '../common/IconTile';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';

interface ReliableClubCardProps {
    ranking: ClubRanking;
}

export function ReliableClubCard({ ranking }: ReliableClubCardProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatPercent } = useLocale();
    const { isNarrow } = useScreenSize();
    const getClubName = useClubName();

    function describeLead(leader: ClubStatistics, runnerUp: ClubStatistics): string {
        if (isRateDifferenceSignificant(leader, runnerUp)) return t('insights.significantLead');
        return t('insights.closeTo', { club: getClubName(runnerUp.clubId) });
    }

    function describeRanking(): { title: string; detail: string } {
        if (ranking.status === 'insufficient') {
            const club = getClubName(ranking.clubWithMostShots.clubId);
            return {
                title: t('insights.noReliableClub'),
                detail: t('insights.missingShots', { club, count: ranking.missingShotCount }),
            };
        }
        const { leader, runnerUp } = ranking;
        return {
            title: getClubName(leader.clubId),
            detail: joinLabels(runnerUp && describeLead(leader, runnerUp), t('common.shotCount', { count: leader.shotCount })),
        };
    }

    const { title, detail } = describeRanking();
    return (
        <Row accessible role="summary" style={[styles.card, { backgroundColor: colors.tertiaryContainer }]}>
            {!isNarrow && <IconTile icon="trophy-outline" tone="tertiary" />}
            <View style={layout.fill}>
                <Caption variant="labelMedium" color="onTertiaryContainer">
                    {t('insights.reliableClub')}
                </Caption>
                <AppText variant="titleLarge">{title}</AppText>
                <Caption color="onTertiaryContainer">{detail}</Caption>
            </View>
            {ranking.status === 'ranked' && (
                <NumericText variant="displaySmall">{formatPercent(ranking.leader.tapInRate)}</NumericText>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.cardPadding, borderRadius: radii.card },
});
