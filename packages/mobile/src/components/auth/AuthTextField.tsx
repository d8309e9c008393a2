import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../common/TextField';
import type { AuthFormValues } from './useAuthForm';

interface AuthTextFieldProps extends TextFieldProps {
    control: Control<AuthFormValues>;
    name: keyof AuthFormValues;
    /** Returns true, or the message to show. */
    validate: (value: string) => true | string;
}

export function AuthTextField({ control, name, validate, ...fieldProps }: AuthTextFieldProps): ReactNode {
    return (
        <Controller
            control={control}
            name={name}
            rules={{ validate }}
            render={({ field, fieldState }) => (
                <TextField
                    ref={field.ref}
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    errorMessage={fieldState.error?.message}
                    autoCapitalize="none"
                    submitBehavior={fieldProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
                    {...fieldProps}
                />
            )}
        />
    );
}
