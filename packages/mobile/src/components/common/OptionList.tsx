import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface OptionListProps<Value> {
    options: readonly { value: Value; label: string }[];
    selectedValue: Value;
    onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, selectedValue, onSelect }: OptionListProps<Value>): ReactNode {
    return (
        <RowGroup>
            {options.map(({ value, label }) => {
                const isSelected = value === selectedValue;
                const indicator = isSelected ? (
                    <AppIcon name="check-circle" color="primary" />
                ) : (
                    <AppIcon name="circle-outline" color="outline" />
                );
                return (
                    <TouchableRipple
                        key={String(value)}
                        role="radio"
                        aria-label={label}
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                    >
                        <ListRow title={label} accessory={indicator} />
                    </TouchableRipple>
                );
            })}
        </RowGroup>
    );
}
