import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Club } from '../../domain/types';
import { useRestoreProgress } from '../../hooks/useRestoreProgress';
import { addClub } from '../../state/clubs/clubsThunks';
import { useAppDispatch } from '../../state/hooks';
import { ClubNameDialog } from '../clubs/ClubNameDialog';
import { ClubSuggestions } from '../clubs/ClubSuggestions';
import { AppButton } from '../common/AppButton';
import { SurfaceCard } from '../common/SurfaceCard';
import { ClubPicker } from './ClubPicker';

interface ClubCardProps {
    clubs: readonly Club[];
    /** Undefined when `clubs` is empty. */
    selectedClub: Club | undefined;
    onSelect: (clubId: string) => void;
}

export function ClubCard({ clubs, selectedClub, onSelect }: ClubCardProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const restoreProgress = useRestoreProgress();
    const [isAdding, setIsAdding] = useState(false);
    const addButton = (
        <AppButton
            label={t('clubs.add')}
            icon="plus"
            tone="link"
            size="small"
            onPress={() => setIsAdding(true)}
            style={styles.addButton}
        />
    );
    return (
        <SurfaceCard title={t('setup.club')} subtitle={restoreProgress?.title} accessory={addButton}>
            {selectedClub ? (
                <ClubPicker clubs={clubs} selectedClub={selectedClub} onSelect={onSelect} />
            ) : (
                <ClubSuggestions title={t('setup.firstClubHint')} onSelect={(name) => onSelect(dispatch(addClub(name)))} />
            )}
            {isAdding && <ClubNameDialog onAdded={onSelect} onDismiss={() => setIsAdding(false)} />}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    addButton: { marginVertical: -10, marginRight: -4 },
});
