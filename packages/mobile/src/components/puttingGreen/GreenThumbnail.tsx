import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listMissOffsets } from '../../domain/dispersion';
import type { Shot } from '../../domain/types';
import { calculateFittingRadiusCm, createGreenViewport } from './greenGeometry';
import { PuttingGreen } from './PuttingGreen';

interface GreenThumbnailProps {
    size: number;
    shots?: readonly Shot[];
}

export function GreenThumbnail({ size, shots = [] }: GreenThumbnailProps): ReactNode {
    const offsets = listMissOffsets(shots);
    const viewport = createGreenViewport({ width: size, height: size }, calculateFittingRadiusCm(offsets));
    return (
        <View aria-hidden>
            <PuttingGreen variant="thumbnail" viewport={viewport} offsets={offsets} />
        </View>
    );
}
