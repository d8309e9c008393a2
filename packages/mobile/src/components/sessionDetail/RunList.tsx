import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateBestRun, listLadders } from '../../domain/ladders';
import type { Shot } from '../../domain/types';
import { joinLabels } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { spacing, useAppTheme } from '../../styles/theme';
import { AppIcon } from '../common/AppIcon';
import { Caption } from '../common/Caption';
import { NumericText } from '../common/NumericText';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

interface RunListProps {
    shots: readonly Shot[];
}

export function RunList({ shots }: RunListProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const bestRun = calculateBestRun(shots);
    return (
        <RowGroup title={t('detail.runs')}>
            {listLadders(shots).map(({ ladderNumber, runLength, isEnded }) => {
                const name = t('leapFrog.ladder', { number: ladderNumber });
                const isBest = runLength > 0 && runLength === bestRun;
                return (
                    <Row
                        key={ladderNumber}
                        accessible
                        aria-label={joinLabels(name, t('leapFrog.endedRun', { run: runLength }))}
                        style={styles.row}
                    >
                        <Caption variant="bodyLarge" style={styles.name}>
                            {name}
                        </Caption>
                        <Row gap={4} style={[layout.fill, layout.wrap]}>
                            {Array.from({ length: runLength }, (_, index) => (
                                <View
                                    key={index}
                                    style={[styles.ball, { backgroundColor: isBest ? colors.holed : colors.primary }]}
                                />
                            ))}
                            {isEnded && <AppIcon name="close" size={18} />}
                        </Row>
                        {isBest && <AppIcon name="trophy-outline" color="onTertiaryContainer" size={22} />}
                        <NumericText variant="headlineMedium">{String(runLength)}</NumericText>
                    </Row>
                );
            })}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: { padding: spacing.cardPadding },
    name: { fontVariant: ['tabular-nums'] },
    ball: { width: 16, height: 16, borderRadius: 8 },
});
