import { countShots } from '../../domain/totals';
import { selectAllClubs } from '../../state/clubs/clubsSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';

export function useAccountTotals(): { sessionCount: number; shotCount: number; clubCount: number } {
    const history = useAppSelector(selectHistory);
    const clubs = useAppSelector(selectAllClubs);
    return {
        sessionCount: history.length,
        shotCount: countShots(history),
        clubCount: clubs.filter((club) => !club.deleted).length,
    };
}
