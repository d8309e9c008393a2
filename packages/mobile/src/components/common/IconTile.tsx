import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
    icon: IconName;
    tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactNode {
    const { colors } = useAppTheme();
    const { background, content } = TONES[tone];
    return (
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
            <AppIcon name={icon} color={content} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { width: 44, height: 44, borderRadius: radii.field, alignItems: 'center', justifyContent: 'center' },
});
