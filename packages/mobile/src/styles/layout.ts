import { StyleSheet } from 'react-native';

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    shrink: { flexShrink: 1 },
    wrap: { flexWrap: 'wrap' },
    spaceBetween: { justifyContent: 'space-between' },
    center: { alignItems: 'center', justifyContent: 'center' },
});
