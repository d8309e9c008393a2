import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { TONES, type Tone } from './tones';

interface IconActionProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    tone: Tone;
    size?: number;
    isDisabled?: boolean;
}

export function IconAction({ icon, label, onPress, tone, size = MIN_TOUCH_SIZE, isDisabled = false }: IconActionProps): ReactNode {
    const { colors } = useAppTheme();
    const { background, content } = TONES[isDisabled ? 'neutral' : tone];
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            rippleColor={tone === 'header' ? colors.headerRipple : undefined}
            underlayColor={tone === 'header' ? colors.headerRipple : undefined}
            style={[styles.button, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] }]}
        >
            <AppIcon name={icon} color={content} />
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
