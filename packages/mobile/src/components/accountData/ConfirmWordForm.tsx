import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesConfirmWord } from '../../domain/textInput';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { DialogActions } from '../common/DialogActions';
import { InlineError } from '../common/InlineError';
import { TextField } from '../common/TextField';

interface ConfirmWordFormProps {
    confirmWord: string;
    confirmLabel: string;
    action: AsyncAction;
    onCancel: () => void;
}

export function ConfirmWordForm({ confirmWord, confirmLabel, action, onCancel }: ConfirmWordFormProps): ReactNode {
    const { t } = useTranslation();
    const [typedWord, setTypedWord] = useState('');
    const isConfirmed = matchesConfirmWord(typedWord, confirmWord);
    const { isPending, errorMessage, runAction } = action;
    return (
        <>
            <TextField
                label={t('data.confirmPrompt', { word: confirmWord })}
                value={typedWord}
                onChangeText={setTypedWord}
                autoCapitalize="characters"
                autoComplete="off"
                returnKeyType="done"
            />
            <InlineError message={errorMessage} />
            <DialogActions
                isDestructive
                confirmLabel={confirmLabel}
                isConfirmDisabled={!isConfirmed}
                isPending={isPending}
                onConfirm={runAction}
                onCancel={onCancel}
            />
        </>
    );
}
