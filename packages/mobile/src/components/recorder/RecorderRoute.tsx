import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Recording, SessionMode } from '../../domain/types';
import { useLastPresentValue } from '../../hooks/useLastPresentValue';
import { useAppSelector } from '../../state/hooks';
import { selectIsRecordingInterrupted, selectRecording } from '../../state/recording/recordingSelectors';

export interface RecorderProps {
    recording: Recording;
}

interface RecorderRouteProps {
    mode: SessionMode;
    Recorder: ComponentType<RecorderProps>;
}

/** Renders `Recorder` for the open recording. A link that arrives without one goes to Practice. */
export function RecorderRoute({ mode, Recorder }: RecorderRouteProps): ReactNode {
    const recording = useLastPresentValue(useAppSelector(selectRecording));
    const isInterrupted = useAppSelector(selectIsRecordingInterrupted);
    if (recording?.mode !== mode || isInterrupted) return <Redirect href="/" />;
    return <Recorder recording={recording} />;
}
