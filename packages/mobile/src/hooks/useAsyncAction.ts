import { useRef, useState } from 'react';
import { getFailureCode } from '../services/apiErrors';
import { useFailureMessage } from './useFailureMessage';

export interface AsyncAction {
    isPending: boolean;
    /** Does nothing while an earlier call is pending. */
    runAction: () => Promise<void>;
}

export function useAsyncAction(action: () => Promise<unknown>, onFailure: (message: string) => void): AsyncAction {
    const getFailureMessage = useFailureMessage();
    const [isPending, setIsPending] = useState(false);
    // A second tap can arrive before the render that disables the control.
    const isPendingRef = useRef(false);

    async function runAction(): Promise<void> {
        if (isPendingRef.current) return;
        isPendingRef.current = true;
        setIsPending(true);
        try {
            await action();
        } catch (error) {
            onFailure(getFailureMessage(getFailureCode(error)));
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    }

    return { isPending, runAction };
}
