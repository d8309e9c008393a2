import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORDER_PATHS } from '../../src/components/common/navigation';
import { SessionForm } from '../../src/components/setup/SessionForm';
import { getSetupDefaults } from '../../src/domain/setupDefaults';
import type { SessionSetup } from '../../src/domain/types';
import { useSingleCall } from '../../src/hooks/useSingleCall';
import { selectActiveClubs } from '../../src/state/clubs/clubsSelectors';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';
import { createRecording } from '../../src/state/recording/recordingThunks';
import { selectHistory } from '../../src/state/sessions/sessionsSelectors';

export default function NewSessionScreen(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const mode = useLocalSearchParams().mode === 'leapfrog' ? 'leapfrog' : 'target';
    const history = useAppSelector(selectHistory);
    const activeClubs = useAppSelector(selectActiveClubs);
    const openRecorder = useSingleCall((setup: SessionSetup, startTime: Date | null) => {
        dispatch(createRecording(setup, startTime));
        router.replace(RECORDER_PATHS[mode]);
    });
    return (
        <SessionForm
            title={t(`modes.${mode}.name`)}
            submitLabel={t('setup.start')}
            mode={mode}
            defaults={getSetupDefaults(history, activeClubs, mode)}
            onSubmit={openRecorder}
        />
    );
}
