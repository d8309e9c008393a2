import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CrashScreen } from '../src/components/app/CrashScreen';
import { DoubleTapGuard } from '../src/components/common/DoubleTapGuard';
import { ResumeRecordingDialog } from '../src/components/recorder/ResumeRecordingDialog';
import { selectAccount } from '../src/state/auth/authSelectors';
import { useAppSelector } from '../src/state/hooks';
import { useAppTheme } from '../src/styles/theme';

export const ErrorBoundary = CrashScreen;

export default function RootLayout(): ReactNode {
    const { colors } = useAppTheme();
    const isSignedIn = useAppSelector((state) => selectAccount(state) !== null);
    return (
        <>
            <Stack
                // A full-screen back gesture, the default from iOS 26, would take drags from the slider and the green.
                screenOptions={{
                    headerShown: false,
                    fullScreenGestureEnabled: false,
                    contentStyle: { backgroundColor: colors.background },
                }}
                screenLayout={({ children }) => (
                    <>
                        {children}
                        <DoubleTapGuard />
                    </>
                )}
            >
                <Stack.Protected guard={isSignedIn}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen name="session/new" />
                    <Stack.Screen name="session/target" />
                    <Stack.Screen name="session/leap-frog" />
                    <Stack.Screen name="session/[id]/index" />
                    <Stack.Screen name="session/[id]/edit" />
                    <Stack.Screen name="settings/clubs" />
                    <Stack.Screen name="settings/language" />
                    <Stack.Screen name="settings/data" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                    <Stack.Screen name="(auth)/sign-in" />
                    <Stack.Screen name="(auth)/sign-up" />
                    <Stack.Screen name="(auth)/password-reset" />
                </Stack.Protected>
            </Stack>
            <ResumeRecordingDialog />
        </>
    );
}
