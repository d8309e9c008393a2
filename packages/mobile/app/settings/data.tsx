import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataRemovalRow } from '../../src/components/accountData/DataRemovalRow';
import { ExportRow } from '../../src/components/accountData/ExportRow';
import { useAccountTotals } from '../../src/components/accountData/useAccountTotals';
import { AppText } from '../../src/components/common/AppText';
import { RowGroup } from '../../src/components/common/RowGroup';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { Statistic } from '../../src/components/common/Statistic';
import { StatisticsRow } from '../../src/components/common/StatisticsRow';
import { useLocale } from '../../src/hooks/useLocale';
import { useAppSelector } from '../../src/state/hooks';
import { selectIsRestoring } from '../../src/state/sync/syncSelectors';

export default function AccountDataScreen(): ReactNode {
    const { t } = useTranslation();
    const { formatCount } = useLocale();
    const { sessionCount, shotCount, clubCount } = useAccountTotals();
    const isRestoring = useAppSelector(selectIsRestoring);
    const summary = isRestoring ? (
        <AppText color="onHeaderVariant">{t('status.restoring')}</AppText>
    ) : (
        <StatisticsRow>
            <Statistic label={t('statistics.sessions')} value={formatCount(sessionCount)} />
            <Statistic label={t('statistics.shots')} value={formatCount(shotCount)} />
            <Statistic label={t('statistics.clubs')} value={formatCount(clubCount)} />
        </StatisticsRow>
    );
    return (
        <ScrollScreen header={<ScreenHeader title={t('data.title')} exitButton="back" />} summary={summary}>
            <RowGroup title={t('data.export')}>
                <ExportRow
                    format="json"
                    icon="export-variant"
                    title={t('data.exportJson')}
                    description={t('data.exportJsonHint')}
                />
                <ExportRow format="csv" icon="table" title={t('data.exportCsv')} description={t('data.exportCsvHint')} />
            </RowGroup>
            <RowGroup title={t('data.remove')}>
                <DataRemovalRow kind="wipe" />
                <DataRemovalRow kind="deleteAccount" />
            </RowGroup>
        </ScrollScreen>
    );
}
