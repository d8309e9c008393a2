import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../src/components/app/appInfo';
import { ActionRow } from '../../src/components/common/ActionRow';
import { Caption } from '../../src/components/common/Caption';
import { RowGroup } from '../../src/components/common/RowGroup';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { AccountSyncRow } from '../../src/components/settings/AccountSyncRow';
import { DisplaySettings } from '../../src/components/settings/DisplaySettings';
import { RejectedChangesCard } from '../../src/components/settings/RejectedChangesCard';
import { SignOutRow } from '../../src/components/settings/SignOutRow';
import { WeeklyGoalRow } from '../../src/components/settings/WeeklyGoalRow';
import { selectActiveClubs } from '../../src/state/clubs/clubsSelectors';
import { useAppSelector } from '../../src/state/hooks';

export default function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const clubCount = useAppSelector(selectActiveClubs).length;
    return (
        <ScrollScreen isTab header={<ScreenHeader title={t('tabs.settings')} />}>
            <RejectedChangesCard />
            <RowGroup>
                <WeeklyGoalRow />
                <ActionRow
                    icon="golf-tee"
                    title={t('clubs.manage')}
                    value={String(clubCount)}
                    onPress={() => router.navigate('/settings/clubs')}
                />
            </RowGroup>
            <DisplaySettings />
            <RowGroup title={t('settings.account')}>
                <AccountSyncRow />
                <ActionRow
                    icon="shield-account-outline"
                    title={t('data.title')}
                    onPress={() => router.navigate('/settings/data')}
                />
                <SignOutRow />
            </RowGroup>
            <Caption align="center">{t('settings.about', { version: APP_VERSION })}</Caption>
        </ScrollScreen>
    );
}
