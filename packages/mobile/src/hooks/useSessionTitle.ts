import type { SessionSetup } from '../domain/types';
import { joinLabels } from '../i18n/joinLabels';
import { useClubName } from './useClubName';
import { useLocale } from './useLocale';

/** Returns the club and the distance, such as "Sand wedge · 10 m". */
export function useSessionTitle({ club_id, distance_m }: SessionSetup): string {
    const getClubName = useClubName();
    const { formatDistance } = useLocale();
    return joinLabels(getClubName(club_id), formatDistance(distance_m));
}
