import { createSelector } from '@reduxjs/toolkit';
import { calculateEarlierAverage, type EarlierAverage } from '../../domain/baselines';
import type { Session } from '../../domain/types';
import { useAppSelector } from '../../state/hooks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import type { RootState } from '../../state/store';

const selectEarlierAverage = createSelector(
    [selectHistory, (_state: RootState, session: Session) => session],
    calculateEarlierAverage
);

export function useEarlierAverage(session: Session): EarlierAverage | null {
    return useAppSelector((state) => selectEarlierAverage(state, session));
}
