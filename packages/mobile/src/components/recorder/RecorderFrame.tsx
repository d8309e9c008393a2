import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SHOT_COUNT } from '../../domain/limits';
import type { Recording } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRecording } from '../../state/recording/recordingSelectors';
import { discardRecording, finishRecording } from '../../state/recording/recordingThunks';
import { selectSessionById } from '../../state/sessions/sessionsSelectors';
import { spacing } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { showErrorNotice } from '../common/ErrorNotices';
import { navigateBack } from '../common/navigation';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatisticsRow } from '../common/StatisticsRow';
import { LeaveRecorderDialog } from './LeaveRecorderDialog';

interface RecorderFrameProps {
    recording: Recording;
    statistics: ReactNode;
    children: ReactNode;
}

/** The header and the exits that both recorders share. Every exit closes the recording, and navigation follows from that. */
export function RecorderFrame({ recording, statistics, children }: RecorderFrameProps): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const title = useSessionTitle(recording);
    const gap = useScreenSize().isShort ? 8 : spacing.gap;
    const isOpen = useAppSelector((state) => selectRecording(state) !== null);
    const isSaved = useAppSelector((state) => selectSessionById(state, recording.id) !== undefined);
    const [isLeaveRequested, setIsLeaveRequested] = useState(false);
    const isShotLimitReached = recording.shots.length >= MAX_SHOT_COUNT;

    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    usePreventRemove(isOpen, () => {
        if (recording.shots.length === 0) dispatch(discardRecording());
        else setIsLeaveRequested(true);
    });

    useEffect(() => {
        if (isOpen) return;
        if (isSaved) router.replace(`/session/${recording.id}`);
        else navigateBack();
    }, [isOpen, isSaved, recording.id]);

    useEffect(() => {
        if (isShotLimitReached) showErrorNotice(t('recorder.shotLimit', { max: MAX_SHOT_COUNT }));
    }, [isShotLimitReached, t]);

    const finishButton = (
        <AppButton label={t('recorder.finish')} tone="inverseHeader" size="small" onPress={() => dispatch(finishRecording())} />
    );
    return (
        <ScreenFrame>
            <ScreenHeader title={title} exitButton="close" accessory={finishButton}>
                <StatisticsRow>{statistics}</StatisticsRow>
            </ScreenHeader>
            <View style={[styles.content, { gap, paddingVertical: gap }]}>{children}</View>
            {isOpen && isLeaveRequested && (
                <LeaveRecorderDialog shotCount={recording.shots.length} onDismiss={() => setIsLeaveRequested(false)} />
            )}
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, paddingHorizontal: spacing.screenMargin },
});
