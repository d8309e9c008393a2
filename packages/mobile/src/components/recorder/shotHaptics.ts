import * as Haptics from 'expo-haptics';

/** `isAchievement` is true for a holed shot and for a new best run. */
export function playShotHaptic(isAchievement: boolean): void {
    if (isAchievement) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
