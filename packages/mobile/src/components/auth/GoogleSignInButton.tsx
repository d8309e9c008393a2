import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signInWithGoogle } from '../../state/auth/authThunks';
import { useAppDispatch } from '../../state/hooks';
import { layout } from '../../styles/layout';
import { AppButton } from '../common/AppButton';
import { Caption } from '../common/Caption';
import { InlineError } from '../common/InlineError';
import { Row } from '../common/Row';

export function GoogleSignInButton(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { isPending, errorMessage, runAction } = useAsyncAction(() => dispatch(signInWithGoogle()));
    return (
        <>
            <Row>
                <Divider bold style={layout.fill} />
                <Caption>{t('auth.or')}</Caption>
                <Divider bold style={layout.fill} />
            </Row>
            <AppButton label={t('auth.google')} icon="google" tone="outlined" isPending={isPending} onPress={runAction} />
            <InlineError message={errorMessage} />
        </>
    );
}
