import type { ReactNode } from 'react';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { joinLabels } from '../../i18n/joinLabels';
import { AppIcon, type IconName } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends Omit<ListRowProps, 'accessory'> {
    onPress: () => void;
    isPending?: boolean;
    trailingIcon?: IconName;
    accessibilityHint?: string;
}

export function ActionRow({
    onPress,
    isPending = false,
    trailingIcon = 'chevron-right',
    accessibilityHint,
    ...rowProps
}: ActionRowProps): ReactNode {
    return (
        <TouchableRipple
            role="button"
            aria-label={joinLabels(rowProps.title, rowProps.value, rowProps.description)}
            aria-busy={isPending}
            accessibilityHint={accessibilityHint}
            onPress={() => onPress()}
        >
            <ListRow
                {...rowProps}
                accessory={isPending ? <ActivityIndicator size={22} /> : <AppIcon name={trailingIcon} size={22} />}
            />
        </TouchableRipple>
    );
}
