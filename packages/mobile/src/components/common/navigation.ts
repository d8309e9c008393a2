import { router } from 'expo-router';
import type { SessionMode } from '../../domain/types';

export const RECORDER_PATHS = { target: '/session/target', leapfrog: '/session/leap-frog' } as const;

/** A screen that a link opened has nothing below it, and goes to Practice. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export function openSetup(mode: SessionMode): void {
    router.navigate({ pathname: '/session/new', params: { mode } });
}
