import type { ReactNode } from 'react';
import { layout } from '../../styles/layout';
import { Row } from '../common/Row';
import { Statistic } from '../common/Statistic';

interface PrimaryStatisticProps {
    label: string;
    value: string;
    badge: ReactNode;
}

export function PrimaryStatistic({ label, value, badge }: PrimaryStatisticProps): ReactNode {
    return (
        <Row gap={8} style={layout.wrap}>
            <Statistic label={label} value={value} variant="displayMedium" color="tertiary" />
            {badge}
        </Row>
    );
}
