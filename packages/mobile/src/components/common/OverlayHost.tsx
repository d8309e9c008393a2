import { createContext, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Holds a function that registers an open overlay and returns the function that unregisters it. */
export const OverlayRegistryContext = createContext<(() => () => void) | null>(null);

/** Hides `children` from screen readers while an overlay is open. Paper's Modal does not do that on Android. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
    const [overlayCount, setOverlayCount] = useState(0);
    const registerOverlay = useCallback(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, []);
    const hasOpenOverlay = overlayCount > 0;
    return (
        <OverlayRegistryContext value={registerOverlay}>
            <View
                collapsable={false}
                accessibilityElementsHidden={hasOpenOverlay}
                importantForAccessibility={hasOpenOverlay ? 'no-hide-descendants' : 'auto'}
                style={layout.fill}
            >
                {children}
                {!hasOpenOverlay && <DoubleTapGuard />}
            </View>
        </OverlayRegistryContext>
    );
}
