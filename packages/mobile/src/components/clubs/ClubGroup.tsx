import { useMemo, type ReactNode } from 'react';
import { groupItems } from '../../domain/collections';
import type { Club } from '../../domain/types';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { RowGroup } from '../common/RowGroup';
import { ClubRow } from './ClubRow';

interface ClubGroupProps {
    title: string;
    clubs: readonly Club[];
}

export function ClubGroup({ title, clubs }: ClubGroupProps): ReactNode {
    const history = useAppSelector(selectHistory);
    const sessionsByClub = useMemo(() => groupItems(history, (session) => session.club_id), [history]);
    if (clubs.length === 0) return null;
    return (
        <RowGroup title={title}>
            {clubs.map((club) => (
                <ClubRow key={club.id} club={club} sessionCount={sessionsByClub.get(club.id)?.length ?? 0} />
            ))}
        </RowGroup>
    );
}
