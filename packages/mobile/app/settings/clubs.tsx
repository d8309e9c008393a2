import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubGroup } from '../../src/components/clubs/ClubGroup';
import { ClubNameDialog } from '../../src/components/clubs/ClubNameDialog';
import { AppButton } from '../../src/components/common/AppButton';
import { IllustratedMessage } from '../../src/components/common/IllustratedMessage';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { useRestoreProgress } from '../../src/hooks/useRestoreProgress';
import { selectActiveClubs, selectArchivedClubs } from '../../src/state/clubs/clubsSelectors';
import { useAppSelector } from '../../src/state/hooks';

export default function ClubsScreen(): ReactNode {
    const { t } = useTranslation();
    const activeClubs = useAppSelector(selectActiveClubs);
    const archivedClubs = useAppSelector(selectArchivedClubs);
    const emptyMessage = useRestoreProgress() ?? { title: t('clubs.emptyTitle'), hint: t('clubs.emptyHint') };
    const [isAdding, setIsAdding] = useState(false);
    return (
        <ScrollScreen
            header={<ScreenHeader title={t('clubs.manage')} exitButton="back" />}
            footer={<AppButton label={t('clubs.add')} icon="plus" onPress={() => setIsAdding(true)} />}
        >
            {activeClubs.length === 0 && <IllustratedMessage {...emptyMessage} />}
            <ClubGroup title={t('clubs.active')} clubs={activeClubs} />
            <ClubGroup title={t('clubs.archived')} clubs={archivedClubs} />
            {isAdding && <ClubNameDialog onDismiss={() => setIsAdding(false)} />}
        </ScrollScreen>
    );
}
