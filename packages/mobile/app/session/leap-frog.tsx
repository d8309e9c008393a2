import type { ReactNode } from 'react';
import { LeapFrogRecorder } from '../../src/components/leapFrog/LeapFrogRecorder';
import { RecorderRoute } from '../../src/components/recorder/RecorderRoute';

export default function LeapFrogRecorderScreen(): ReactNode {
    return <RecorderRoute mode="leapfrog" Recorder={LeapFrogRecorder} />;
}
