import type { ReactNode } from 'react';
import { RecorderRoute } from '../../src/components/recorder/RecorderRoute';
import { TargetRecorder } from '../../src/components/targetRecorder/TargetRecorder';

export default function TargetRecorderScreen(): ReactNode {
    return <RecorderRoute mode="target" Recorder={TargetRecorder} />;
}
