import { useForm, type Control } from 'react-hook-form';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { getFailureCode, type FailureCode } from '../../services/apiErrors';

export interface AuthFormValues {
    email: string;
    password: string;
    resetCode: string;
}

export interface AuthFieldProps {
    control: Control<AuthFormValues>;
    onSubmitEditing: () => void;
}

interface AuthFormOptions {
    initialEmail?: string;
    /** The field beside which a server refusal shows. Other failures become `formError`. */
    fieldsByFailure: Partial<Record<FailureCode, keyof AuthFormValues>>;
    onSubmit: (values: AuthFormValues) => Promise<unknown>;
}

interface AuthForm {
    control: Control<AuthFormValues>;
    formError: string | undefined;
    isSubmitting: boolean;
    submitForm: () => void;
    focusPassword: () => void;
    getEmail: () => string;
}

export function useAuthForm({ initialEmail = '', fieldsByFailure, onSubmit }: AuthFormOptions): AuthForm {
    const getFailureMessage = useFailureMessage();
    const form = useForm<AuthFormValues>({ defaultValues: { email: initialEmail, password: '', resetCode: '' } });
    const { errors, isSubmitting } = form.formState;

    async function submitValues(values: AuthFormValues): Promise<void> {
        try {
            await onSubmit(values);
        } catch (error) {
            const failureCode = getFailureCode(error);
            form.setError(fieldsByFailure[failureCode] ?? 'root', { message: getFailureMessage(failureCode) });
        }
    }

    return {
        control: form.control,
        formError: errors.root?.message,
        isSubmitting,
        submitForm() {
            if (!isSubmitting) void form.handleSubmit(submitValues)();
        },
        focusPassword: () => form.setFocus('password'),
        getEmail: () => form.getValues('email'),
    };
}
