import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';

interface ScreenFrameProps {
    /** The tab bar already covers the bottom inset. */
    isTab?: boolean;
    children: ReactNode;
}

/** Keeps `children` inside the safe area, with the header's colour behind the status bar. */
export function ScreenFrame({ isTab = false, children }: ScreenFrameProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={[layout.fill, { backgroundColor: colors.background, paddingBottom: isTab ? 0 : insets.bottom }]}>
            <View style={{ height: insets.top, backgroundColor: colors.header }} />
            {children}
        </View>
    );
}
