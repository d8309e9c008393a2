import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';

interface ScreenFrameProps {
    /** False above the tab bar, and for content that scrolls under the home indicator. */
    hasBottomInset?: boolean;
    children: ReactNode;
}

/** Keeps `children` inside the safe area, with the header's colour behind the status bar. */
export function ScreenFrame({ hasBottomInset = true, children }: ScreenFrameProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={[layout.fill, { backgroundColor: colors.background, paddingBottom: hasBottomInset ? insets.bottom : 0 }]}>
            <View style={{ height: insets.top, backgroundColor: colors.header }} />
            {children}
        </View>
    );
}
