import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toSessionStart } from '../../domain/calendar';
import { isClubActive } from '../../domain/clubs';
import type { SetupDefaults } from '../../domain/setupDefaults';
import type { SessionMode, SessionSetup, SessionStart } from '../../domain/types';
import { selectAllClubs } from '../../state/clubs/clubsSelectors';
import { useAppSelector } from '../../state/hooks';
import { AppButton } from '../common/AppButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollScreen } from '../common/ScrollScreen';
import { ClubCard } from './ClubCard';
import { DistanceCard } from './DistanceCard';
import { LastResult } from './LastResult';
import { StartTimeRow } from './StartTimeRow';

interface SessionFormProps {
    title: string;
    submitLabel: string;
    mode: SessionMode;
    defaults: SetupDefaults;
    /** The start of the session that is being edited. */
    savedStart?: SessionStart;
    /** `startTime` is null when the user did not change it. */
    onSubmit: (setup: SessionSetup, startTime: Date | null) => void;
}

export function SessionForm({ title, submitLabel, mode, defaults, savedStart, onSubmit }: SessionFormProps): ReactNode {
    const { t } = useTranslation();
    const [clubId, setClubId] = useState(defaults.clubId);
    const [distanceM, setDistanceM] = useState(defaults.distanceM);
    const [startTime, setStartTime] = useState<Date | null>(null);
    // An edited session can keep a club that has since been archived.
    const clubs = useAppSelector(selectAllClubs).filter((club) => isClubActive(club) || club.id === defaults.clubId);
    const selectedClub = clubs.find((club) => club.id === clubId) ?? clubs[0];
    const setup = selectedClub && { mode, club_id: selectedClub.id, distance_m: distanceM };
    return (
        <ScrollScreen
            header={<ScreenHeader title={title} exitButton="back" />}
            footer={
                <AppButton
                    label={setup ? submitLabel : t('setup.clubMissing')}
                    isDisabled={!setup}
                    onPress={() => setup && onSubmit(setup, startTime)}
                />
            }
        >
            <ClubCard clubs={clubs} selectedClub={selectedClub} onSelect={setClubId} />
            <DistanceCard distanceM={distanceM} onChange={setDistanceM} />
            <StartTimeRow start={startTime ? toSessionStart(startTime) : savedStart} onChange={setStartTime} />
            {setup && !savedStart && <LastResult setup={setup} />}
        </ScrollScreen>
    );
}
