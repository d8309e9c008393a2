import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ladder } from '../../domain/ladders';
import type { LeapResult } from '../../domain/types';
import { useScreenSize } from '../../hooks/useScreenSize';
import { AppButton } from '../common/AppButton';
import { Row } from '../common/Row';

interface LadderButtonsProps {
    ladder: Ladder | undefined;
    onRecord: (result: LeapResult) => void;
    onNewLadder: () => void;
}

export function LadderButtons({ ladder, onRecord, onNewLadder }: LadderButtonsProps): ReactNode {
    const { t } = useTranslation();
    const style = { flex: 1, height: useScreenSize().isShort ? 72 : 96 };
    return (
        <Row>
            {!ladder && (
                <AppButton
                    label={t('leapFrog.setMark')}
                    icon="golf-tee"
                    size="large"
                    style={style}
                    onPress={() => onRecord('mark')}
                />
            )}
            {ladder?.isEnded === true && (
                <AppButton
                    label={t('leapFrog.newLadder')}
                    icon="replay"
                    tone="tertiary"
                    size="large"
                    style={style}
                    onPress={onNewLadder}
                />
            )}
            {ladder?.isEnded === false && (
                <>
                    <AppButton
                        label={t('leapFrog.notFarther')}
                        trailingIcon="close"
                        tone="outlined"
                        size="large"
                        style={style}
                        onPress={() => onRecord('not_farther')}
                    />
                    <AppButton
                        label={t('leapFrog.farther')}
                        trailingIcon="check"
                        size="large"
                        style={style}
                        onPress={() => onRecord('farther')}
                    />
                </>
            )}
        </Row>
    );
}
