import { router } from 'expo-router';
import { RECORDER_PATHS } from '../components/common/navigation';
import type { SessionSetup } from '../domain/types';
import { useAppDispatch } from '../state/hooks';
import { createRecording } from '../state/recording/recordingThunks';

/** Returns a function that opens the recorder with the same mode, club and distance. */
export function useRepeatSession(
    { mode, club_id, distance_m }: SessionSetup,
    navigationMethod: 'navigate' | 'replace'
): () => void {
    const dispatch = useAppDispatch();
    return () => {
        dispatch(createRecording({ mode, club_id, distance_m }));
        router[navigationMethod](RECORDER_PATHS[mode]);
    };
}
