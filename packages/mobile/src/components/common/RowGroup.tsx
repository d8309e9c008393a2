import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { GroupHeading } from './GroupHeading';
import { SurfaceCard } from './SurfaceCard';

interface RowGroupProps {
    title?: string;
    children: ReactNode;
}

export function RowGroup({ title, children }: RowGroupProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View>
            {title !== undefined && <GroupHeading>{title}</GroupHeading>}
            <SurfaceCard style={styles.card}>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider bold />}
                        {row}
                    </Fragment>
                ))}
            </SurfaceCard>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
});
