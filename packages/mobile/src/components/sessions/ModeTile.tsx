import type { ReactNode } from 'react';
import type { SessionMode } from '../../domain/types';
import { IconTile } from '../common/IconTile';
import { MODE_STYLES } from '../common/modeStyles';

interface ModeTileProps {
    mode: SessionMode;
}

export function ModeTile({ mode }: ModeTileProps): ReactNode {
    return <IconTile icon={MODE_STYLES[mode].icon} tone={MODE_STYLES[mode].containerTone} />;
}
