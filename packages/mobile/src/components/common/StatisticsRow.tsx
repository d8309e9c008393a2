import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';

export function StatisticsRow({ children }: PropsWithChildren): ReactNode {
    return (
        <Row gap={8} style={styles.row}>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { flexWrap: 'wrap', alignItems: 'flex-end' },
});
