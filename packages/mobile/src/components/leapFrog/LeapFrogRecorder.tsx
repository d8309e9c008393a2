import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBestRuns } from '../../domain/baselines';
import { calculateLeapFrogScore, isNewBestRun } from '../../domain/leapFrogScore';
import type { LeapResult } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { joinLabels } from '../../i18n/joinLabels';
import { selectToday } from '../../state/app/appSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { recordLeapFrogShot, undoLastShot } from '../../state/recording/recordingThunks';
import { selectHistory } from '../../state/sessions/sessionsSelectors';
import { AppButton } from '../common/AppButton';
import { AchievementBadge } from '../recorder/AchievementBadge';
import { DrawingArea } from '../recorder/DrawingArea';
import { RecorderFrame } from '../recorder/RecorderFrame';
import type { RecorderProps } from '../recorder/RecorderRoute';
import { RecorderStatistic } from '../recorder/RecorderStatistic';
import { RecorderStatusLine } from '../recorder/RecorderStatusLine';
import { playShotHaptic } from '../recorder/shotHaptics';
import { describeLadder } from './describeLadder';
import { EndedRuns } from './EndedRuns';
import { LadderButtons } from './LadderButtons';
import { LadderDrawing } from './LadderDrawing';

export function LeapFrogRecorder({ recording }: RecorderProps): ReactNode {
    const { t } = useTranslation();
    const { formatCount } = useLocale();
    const { isNarrow } = useScreenSize();
    const dispatch = useAppDispatch();
    const history = useAppSelector(selectHistory);
    const today = useAppSelector(selectToday);
    const savedBests = useMemo(() => calculateBestRuns(history, recording.club_id, today), [history, recording.club_id, today]);
    const [isLastLadderCleared, setIsLastLadderCleared] = useState(false);

    const score = calculateLeapFrogScore(recording.shots, savedBests, isLastLadderCleared);
    const runLength = score.currentLadder?.runLength ?? 0;
    const status = describeLadder(score, t);
    useAnnouncement(joinLabels(`${t('statistics.currentRun')}: ${runLength}`, status.detail), recording.shots.length);

    function recordShot(result: LeapResult): void {
        if (!dispatch(recordLeapFrogShot(result))) return;
        setIsLastLadderCleared(false);
        playShotHaptic(result === 'farther' && isNewBestRun(runLength + 1, score.runToBeat));
    }

    function undoLastAction(): void {
        if (isLastLadderCleared) setIsLastLadderCleared(false);
        else dispatch(undoLastShot());
    }

    const statistics = (
        <>
            <RecorderStatistic isPrimary label={t('statistics.currentRun')} value={formatCount(runLength)} />
            <RecorderStatistic label={t('statistics.todayBest')} value={formatCount(score.todayBest)} />
            <RecorderStatistic label={t('statistics.allTimeBest')} value={formatCount(score.allTimeBest)} />
        </>
    );
    const undoButton = (
        <AppButton
            label={t('common.undo')}
            icon="undo"
            isLabelHidden={isNarrow}
            tone="outlined"
            size="small"
            isDisabled={recording.shots.length === 0}
            onPress={undoLastAction}
        />
    );
    return (
        <RecorderFrame recording={recording} statistics={statistics}>
            <RecorderStatusLine {...status} accessory={undoButton} />
            <DrawingArea
                renderDrawing={(size) => (
                    <LadderDrawing size={size} ladder={score.currentLadder} bestBefore={savedBests.beforeDate ?? 0} />
                )}
            >
                {isNewBestRun(runLength, score.runToBeat) && (
                    <AchievementBadge key={runLength} icon="trophy" label={t('leapFrog.newBest')} />
                )}
            </DrawingArea>
            <EndedRuns ladders={score.endedLadders} />
            <LadderButtons ladder={score.currentLadder} onRecord={recordShot} onNewLadder={() => setIsLastLadderCleared(true)} />
        </RecorderFrame>
    );
}
