import type { ReactNode } from 'react';
import { AppButton } from '../common/AppButton';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollScreen } from '../common/ScrollScreen';
import { APP_NAME } from './appInfo';

interface RecoveryScreenProps {
    title: string;
    hint: string;
    actionLabel: string;
    onAction: () => void;
}

export function RecoveryScreen({ title, hint, actionLabel, onAction }: RecoveryScreenProps): ReactNode {
    return (
        <ScrollScreen header={<ScreenHeader title={APP_NAME} />}>
            <IllustratedMessage title={title} hint={hint}>
                <AppButton label={actionLabel} onPress={onAction} />
            </IllustratedMessage>
        </ScrollScreen>
    );
}
