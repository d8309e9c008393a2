import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './Caption';

interface GroupHeadingProps {
    children: string;
}

export function GroupHeading({ children }: GroupHeadingProps): ReactNode {
    return (
        <Caption role="heading" variant="labelLarge" style={styles.title}>
            {children}
        </Caption>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 8 },
});
