import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import type { Size } from '../puttingGreen/greenGeometry';

interface DrawingAreaProps {
    renderDrawing: (size: Size) => ReactNode;
    /** Shown above the drawing. */
    children: ReactNode;
}

/** Takes the space that a recorder's controls leave, and passes its size to `renderDrawing`. */
export function DrawingArea({ renderDrawing, children }: DrawingAreaProps): ReactNode {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });
    return (
        <View testID="drawing-area" style={layout.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
            <View style={StyleSheet.absoluteFill}>{size.height > 0 && renderDrawing(size)}</View>
            {children}
        </View>
    );
}
