import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLoadStatus } from '../../state/app/appSelectors';
import { startApp } from '../../state/app/appThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { fontAssets } from '../../styles/fonts';
import { RecoveryScreen } from './RecoveryScreen';

/** Starts the store, and keeps the splash screen up until the fonts and the stored data have loaded. */
export function AppLoader({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const loadStatus = useAppSelector(selectLoadStatus);
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const [attemptCount, setAttemptCount] = useState(1);
    const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

    useEffect(() => dispatch(startApp()), [dispatch, attemptCount]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    if (loadStatus === 'loaded') return children;
    return (
        <RecoveryScreen
            title={t('recovery.loadFailedTitle')}
            hint={t('recovery.loadFailedHint')}
            actionLabel={t('common.tryAgain')}
            onAction={() => setAttemptCount(attemptCount + 1)}
        />
    );
}
