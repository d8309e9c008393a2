import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from './AppText';

export function Caption(props: AppTextProps): ReactNode {
    return <AppText variant="bodyMedium" color="onSurfaceVariant" {...props} />;
}
