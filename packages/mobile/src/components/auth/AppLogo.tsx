import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { drawingColors } from '../../styles/theme';
import { DottedTrajectory } from '../puttingGreen/DottedTrajectory';
import { Flagstick } from '../puttingGreen/Flagstick';

interface AppLogoProps {
    height: number;
}

export function AppLogo({ height }: AppLogoProps): ReactNode {
    const { navy, stripe, white } = drawingColors;
    return (
        <Svg width={height * 1.25} height={height} viewBox="0 0 120 96">
            <Ellipse cx={68} cy={74} rx={44} ry={19} fill={stripe} />
            <Ellipse cx={73} cy={74} rx={25} ry={10} fill={white} fillOpacity={0.22} stroke={white} strokeWidth={1.6} />
            <Ellipse cx={77} cy={74} rx={5} ry={2.4} fill={navy} />
            <DottedTrajectory path="M7 66 C16 18 48 18 57 62" />
            <Flagstick base={{ x: 77, y: 73 }} height={66} />
            <Circle cx={60} cy={71} r={5.6} fill={white} stroke={navy} strokeWidth={1.4} />
        </Svg>
    );
}
