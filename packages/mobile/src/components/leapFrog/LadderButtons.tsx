import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ladder } from '../../domain/ladders';
import type { LeapResult } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { AppButton } from '../common/AppButton';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Row } from '../common/Row';

function getLadderPhase(ladder: Ladder | undefined): 'unmarked' | 'open' | 'ended' {
    if (!ladder) return 'unmarked';
    return ladder.isEnded ? 'ended' : 'open';
}

interface LadderButtonsProps {
    ladder: Ladder | undefined;
    onRecord: (result: LeapResult) => void;
    onNewLadder: () => void;
}

export function LadderButtons({ ladder, onRecord, onNewLadder }: LadderButtonsProps): ReactNode {
    const { t } = useTranslation();
    const style = { flex: 1, height: useScreenSize().isShort ? 72 : 96 };
    const phase = getLadderPhase(ladder);
    const primaryButtons = {
        unmarked: { label: t('leapFrog.setMark'), icon: 'golf-tee', onPress: () => onRecord('mark') },
        open: { label: t('leapFrog.farther'), trailingIcon: 'check', onPress: () => onRecord('farther') },
        ended: { label: t('leapFrog.newLadder'), icon: 'replay', tone: 'tertiary', onPress: onNewLadder },
    } as const;
    // One primary button stays mounted through all phases, so that it keeps the screen reader's focus.
    return (
        <Row>
            {phase === 'open' && (
                <AppButton
                    label={t('leapFrog.notFarther')}
                    trailingIcon="close"
                    tone="outlined"
                    size="large"
                    style={style}
                    onPress={() => onRecord('not_farther')}
                />
            )}
            <AppButton {...primaryButtons[phase]} size="large" style={style} />
            <DoubleTapGuard key={phase} />
        </Row>
    );
}
