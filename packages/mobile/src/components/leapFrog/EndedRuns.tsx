import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Ladder } from '../../domain/ladders';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';

const ROW_HEIGHT = 32;

interface EndedRunsProps {
    ladders: readonly Ladder[];
}

export function EndedRuns({ ladders }: EndedRunsProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const scrollViewRef = useRef<ScrollView>(null);
    return (
        <Row gap={8} style={styles.row}>
            <Caption>{t('leapFrog.endedRuns')}</Caption>
            {ladders.length === 0 && <Caption>{MISSING_VALUE}</Caption>}
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.runs}
                onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
            >
                {ladders.map(({ ladderNumber, runLength }) => (
                    <View
                        key={ladderNumber}
                        style={[layout.center, styles.run, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
                    >
                        <AppText variant="titleSmall" aria-label={t('leapFrog.endedRun', { run: runLength })}>
                            {runLength}
                        </AppText>
                    </View>
                ))}
            </ScrollView>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { height: ROW_HEIGHT },
    runs: { gap: 8 },
    run: { minWidth: 38, height: ROW_HEIGHT, paddingHorizontal: 8, borderWidth: 1, borderRadius: ROW_HEIGHT / 2 },
});
