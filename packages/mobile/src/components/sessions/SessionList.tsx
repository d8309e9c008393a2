import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { groupSessionsByMonth } from '../../domain/history';
import type { Session } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useManualSync } from '../../hooks/useManualSync';
import { joinLabels } from '../../i18n/joinLabels';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { spacing, useAppTheme } from '../../styles/theme';
import { GroupHeading } from '../common/GroupHeading';
import { DeleteSessionDialog } from './DeleteSessionDialog';
import { NoSessionsMessage } from './NoSessionsMessage';
import { SwipeableSessionRow } from './SwipeableSessionRow';

export function SessionList(): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatMonthAndYear } = useLocale();
    const history = useAppSelector(selectHistory);
    const sections = useMemo(
        () => groupSessionsByMonth(history).map(({ firstDate, sessions }) => ({ key: firstDate, data: sessions })),
        [history]
    );
    const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
    const manualSync = useManualSync();
    const closeDialog = (): void => setSessionToDelete(null);
    return (
        <>
            <SectionList
                testID="session-list"
                sections={sections}
                windowSize={7}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={styles.content}
                refreshControl={
                    <RefreshControl
                        refreshing={manualSync.isPending}
                        onRefresh={manualSync.runAction}
                        tintColor={colors.primary}
                        colors={[colors.primary]}
                        progressBackgroundColor={colors.surface}
                    />
                }
                ListEmptyComponent={<NoSessionsMessage title={t('sessions.emptyTitle')} hint={t('sessions.emptyHint')} />}
                renderSectionHeader={({ section }) => (
                    <GroupHeading>
                        {joinLabels(formatMonthAndYear(section.key), t('common.sessionCount', { count: section.data.length }))}
                    </GroupHeading>
                )}
                renderItem={({ item, index, section }) => (
                    <SwipeableSessionRow
                        session={item}
                        isFirst={index === 0}
                        isLast={index === section.data.length - 1}
                        onDelete={setSessionToDelete}
                    />
                )}
            />
            {sessionToDelete && <DeleteSessionDialog session={sessionToDelete} onDeleted={closeDialog} onDismiss={closeDialog} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: spacing.screenMargin },
});
