import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateTapInRate, summarizeTargetShots } from '../../domain/shotSummary';
import type { Offset } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useAppDispatch } from '../../state/hooks';
import { recordTargetShot, undoLastShot } from '../../state/recording/recordingThunks';
import { AppButton } from '../common/AppButton';
import { Row } from '../common/Row';
import { RecorderFrame } from '../recorder/RecorderFrame';
import type { RecorderProps } from '../recorder/RecorderRoute';
import { RecorderStatistic } from '../recorder/RecorderStatistic';
import { playShotHaptic } from '../recorder/shotHaptics';
import { ElapsedTime } from './ElapsedTime';
import { ShotInput } from './ShotInput';
import { ZoneCounts } from './ZoneCounts';

export function TargetRecorder({ recording }: RecorderProps): ReactNode {
    const { t } = useTranslation();
    const { formatCount, formatPercent } = useLocale();
    const { isNarrow } = useScreenSize();
    const dispatch = useAppDispatch();
    const { shots } = recording;
    const summary = summarizeTargetShots(shots);

    function recordShot(position: Offset | 'holed'): void {
        if (dispatch(recordTargetShot(position))) playShotHaptic(position === 'holed');
    }

    const statistics = (
        <>
            <RecorderStatistic isPrimary label={t('statistics.tapInRate')} value={formatPercent(calculateTapInRate(summary))} />
            <RecorderStatistic label={t('statistics.shots')} value={formatCount(shots.length)} />
            <ElapsedTime key={shots[0]?.id} firstShotAt={shots[0]?.shot_at} />
        </>
    );
    return (
        <RecorderFrame recording={recording} statistics={statistics}>
            <ShotInput shots={shots} onRecord={recordShot} />
            <ZoneCounts zoneCounts={summary.zoneCounts} />
            <Row>
                <AppButton
                    label={t('common.undo')}
                    icon="undo"
                    isLabelHidden={isNarrow}
                    tone="outlined"
                    isDisabled={shots.length === 0}
                    onPress={() => dispatch(undoLastShot())}
                    style={styles.undoButton}
                />
                <AppButton
                    label={t('zones.holed')}
                    icon="flag-variant"
                    tone="tertiary"
                    size="large"
                    onPress={() => recordShot('holed')}
                    style={styles.holedButton}
                />
            </Row>
        </RecorderFrame>
    );
}

const styles = StyleSheet.create({
    undoButton: { flexGrow: 1, alignSelf: 'stretch' },
    holedButton: { flexGrow: 2 },
});
