import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { drawingColors } from '../../styles/theme';

interface DottedTrajectoryProps {
    path: string;
}

export function DottedTrajectory({ path }: DottedTrajectoryProps): ReactNode {
    return (
        <Path d={path} fill="none" stroke={drawingColors.chalk} strokeWidth={2.5} strokeLinecap="round" strokeDasharray="0.1 7" />
    );
}
