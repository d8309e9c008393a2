import { useState, type ReactNode } from 'react';
import { ActionRow } from '../common/ActionRow';
import { AppDialog } from '../common/AppDialog';
import type { IconName } from '../common/AppIcon';
import { OptionList, type OptionListProps } from '../common/OptionList';

interface PreferenceRowProps<Value> extends OptionListProps<Value> {
    icon: IconName;
    title: string;
}

export function PreferenceRow<Value>({ icon, title, options, selectedValue, onSelect }: PreferenceRowProps<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);

    function selectOption(value: Value): void {
        setIsOpen(false);
        onSelect(value);
    }

    return (
        <>
            <ActionRow
                icon={icon}
                title={title}
                value={options.find(({ value }) => value === selectedValue)?.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <AppDialog title={title} position="bottom" onDismiss={() => setIsOpen(false)}>
                    <OptionList options={options} selectedValue={selectedValue} onSelect={selectOption} />
                </AppDialog>
            )}
        </>
    );
}
