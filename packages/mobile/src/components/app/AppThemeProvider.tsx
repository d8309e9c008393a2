import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/preferences/preferencesSlice';
import { themes } from '../../styles/theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
    const { setNativeAppearance } = useServices();
    const { appearance } = useAppSelector(selectPreferences);
    const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
    useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);
    return <PaperProvider theme={themes[appearance === 'system' ? systemAppearance : appearance]}>{children}</PaperProvider>;
}
