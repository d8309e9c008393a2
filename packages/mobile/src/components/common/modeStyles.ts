import type { SessionMode } from '../../domain/types';
import type { IconName } from './AppIcon';
import type { Tone } from './tones';

export const MODE_STYLES: Record<SessionMode, { icon: IconName; tone: Tone; containerTone: Tone }> = {
    target: { icon: 'bullseye', tone: 'primary', containerTone: 'primaryContainer' },
    leapfrog: { icon: 'stairs-up', tone: 'tertiary', containerTone: 'tertiaryContainer' },
};
