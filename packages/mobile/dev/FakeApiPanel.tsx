import { useState, type ReactNode } from 'react';
import { StyleSheet, Switch, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { drawingColors } from '../src/styles/theme';
import type { FakeApiSwitches } from './fakeApi/createFakeApi';

interface LabeledSwitchProps {
    label: string;
    onChange: (isOn: boolean) => void;
}

function LabeledSwitch({ label, onChange }: LabeledSwitchProps): ReactNode {
    const [isOn, setIsOn] = useState(false);

    function changeValue(value: boolean): void {
        setIsOn(value);
        onChange(value);
    }

    return (
        <View style={styles.switch}>
            <Text style={styles.label}>{label}</Text>
            <Switch aria-label={label} value={isOn} onValueChange={changeValue} />
        </View>
    );
}

interface FakeApiPanelProps {
    onChange: (switches: Partial<FakeApiSwitches>) => void;
}

/** Takes its own row below the app, so that it covers no control. */
export function FakeApiPanel({ onChange }: FakeApiPanelProps): ReactNode {
    return (
        <View style={styles.panel}>
            <LabeledSwitch label="Delay" onChange={(isOn) => onChange({ delayMs: isOn ? 3000 : 0 })} />
            <LabeledSwitch label="Offline" onChange={(isOn) => onChange({ isOffline: isOn })} />
            <LabeledSwitch label="Refuse" onChange={(isOn) => onChange({ refusalStatus: isOn ? 503 : null })} />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        justifyContent: 'space-evenly',
        paddingBottom: initialWindowMetrics?.insets.bottom,
        backgroundColor: drawingColors.navy,
    },
    switch: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
    label: { color: drawingColors.chalk, fontSize: 13 },
});
