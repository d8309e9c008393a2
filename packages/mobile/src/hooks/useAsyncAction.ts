import { useRef, useState } from 'react';
import { getFailureCode } from '../services/apiErrors';
import { useFailureMessage } from './useFailureMessage';

export interface AsyncAction {
    isPending: boolean;
    /** The translated failure of the last call. */
    errorMessage: string | undefined;
    clearError: () => void;
    /** Does nothing while an earlier call is pending. */
    runAction: () => Promise<void>;
}

export function useAsyncAction(action: () => Promise<unknown>, onFailure?: (message: string) => void): AsyncAction {
    const getFailureMessage = useFailureMessage();
    const [isPending, setIsPending] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();
    // A second tap can arrive before the render that disables the control.
    const isPendingRef = useRef(false);
    const clearError = (): void => setErrorMessage(undefined);

    async function runAction(): Promise<void> {
        if (isPendingRef.current) return;
        isPendingRef.current = true;
        setIsPending(true);
        clearError();
        try {
            await action();
        } catch (error) {
            const message = getFailureMessage(getFailureCode(error));
            setErrorMessage(message);
            onFailure?.(message);
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    }

    return { isPending, errorMessage, clearError, runAction };
}
