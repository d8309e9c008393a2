import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findLastSessionWithSetup } from '../../domain/history';
import { calculateBestRun } from '../../domain/ladders';
import { calculateTapInRate, summarizeTargetShots } from '../../domain/shotSummary';
import type { SessionSetup } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { layout } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';

interface LastResultProps {
    setup: SessionSetup;
}

export function LastResult({ setup }: LastResultProps): ReactNode {
    const { t } = useTranslation();
    const { formatDistance, formatPercent } = useLocale();
    const shots = findLastSessionWithSetup(useAppSelector(selectHistory), setup)?.shots;
    if (!shots) return null;
    const distance = formatDistance(setup.distance_m);
    return (
        <Row gap={8} style={styles.row}>
            <AppIcon name="history" size={20} />
            <Caption style={layout.fill}>
                {setup.mode === 'target'
                    ? t('setup.lastTargetResult', {
                          distance,
                          count: shots.length,
                          rate: formatPercent(calculateTapInRate(summarizeTargetShots(shots))),
                      })
                    : t('setup.lastLeapFrogResult', { distance, run: calculateBestRun(shots) })}
            </Caption>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 8 },
});
