import { clampValue } from '../../domain/clampValue';
import { MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from '../../domain/limits';
import type { Profile } from '../../domain/types';
import { toProfileChange } from '../rowChanges';
import type { AppThunk } from '../store';
import { queueRowEdit } from '../sync/syncThunks';
import { selectProfile } from './profileSelectors';

export function updateProfile(fields: Partial<Pick<Profile, 'weekly_goal' | 'language'>>): AppThunk {
    return (dispatch, getState) => {
        const profile = selectProfile(getState());
        if (!profile) return;
        const { weekly_goal = profile.weekly_goal, language = profile.language } = fields;
        const validFields = { weekly_goal: clampValue(weekly_goal, MIN_WEEKLY_GOAL, MAX_WEEKLY_GOAL), language };
        dispatch(queueRowEdit(profile, validFields, toProfileChange));
    };
}
