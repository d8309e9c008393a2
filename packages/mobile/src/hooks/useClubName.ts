import { MISSING_VALUE } from '../i18n/numberFormatters';
import { selectClubEntities } from '../state/clubs/clubsSelectors';
import { useAppSelector } from '../state/hooks';

/** Returns a function that looks up a club's name. A club is missing only while an unreadable entry is being restored. */
export function useClubName(): (clubId: string) => string {
    const clubs = useAppSelector(selectClubEntities);
    return (clubId) => clubs[clubId]?.name ?? MISSING_VALUE;
}
