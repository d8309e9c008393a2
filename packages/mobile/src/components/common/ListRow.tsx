import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing, type ColorRole } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';

export interface ListRowProps {
    title: string;
    description?: string;
    /** Shown to the right of `title`, or below it when they do not fit on one line. */
    value?: string;
    icon?: IconName;
    iconColor?: ColorRole;
    titleColor?: ColorRole;
    accessory?: ReactNode;
}

export function ListRow({ title, description, value, icon, iconColor, titleColor, accessory }: ListRowProps): ReactNode {
    return (
        <Row style={styles.row}>
            {icon && <AppIcon name={icon} color={iconColor ?? titleColor} />}
            <View style={layout.fill}>
                <View style={styles.titleLine}>
                    <AppText variant="titleSmall" color={titleColor} style={layout.shrink}>
                        {title}
                    </AppText>
                    {value !== undefined && <Caption variant="bodyLarge">{value}</Caption>}
                </View>
                {description !== undefined && <Caption>{description}</Caption>}
            </View>
            {accessory}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, paddingLeft: spacing.cardPadding, paddingRight: 12, paddingVertical: 12 },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
});
