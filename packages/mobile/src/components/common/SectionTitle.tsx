import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './Caption';

interface SectionTitleProps {
    children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactNode {
    return (
        <Caption role="heading" variant="labelLarge" style={styles.title}>
            {children}
        </Caption>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: 4, paddingTop: 4, paddingBottom: 8 },
});
