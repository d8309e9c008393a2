import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Ladder } from '../../domain/ladders';
import { drawingColors, fontFamilies } from '../../styles/theme';
import { DottedTrajectory } from '../puttingGreen/DottedTrajectory';
import { DrawingLabel } from '../puttingGreen/DrawingLabel';
import type { LadderLayout } from './ladderGeometry';

interface LadderBallsProps {
    ladder: Ladder | undefined;
    ladderLayout: LadderLayout;
}

/** Returns an SVG path of arcs from each ball to the next, on alternating sides. */
function buildTrajectoryPath({ getStepPoint, ballRadius, stepHeight }: LadderLayout, runLength: number): string {
    return Array.from({ length: runLength }, (_, step) => {
        const { x, y } = getStepPoint(step);
        const direction = step % 2 === 0 ? 1 : -1;
        return `M${x} ${y} q${direction * 4 * ballRadius} ${-stepHeight / 2} 0 ${-stepHeight}`;
    }).join(' ');
}

export function LadderBalls({ ladder, ladderLayout }: LadderBallsProps): ReactNode {
    const { amber, green, navy, white } = drawingColors;
    const { getStepPoint, ballRadius, columnCount, stepHeight } = ladderLayout;
    const mark = getStepPoint(0);
    if (!ladder)
        return <Circle cx={mark.x} cy={mark.y} r={12} fill={green} stroke={white} strokeWidth={2} strokeDasharray="4 3.5" />;

    const lastBall = getStepPoint(ladder.runLength);
    const missedBallX = columnCount === 1 ? mark.x + 4.4 * ballRadius : mark.x - 2.6 * ballRadius;
    return (
        <>
            {columnCount === 1 && ladder.runLength > 0 && (
                <DottedTrajectory path={buildTrajectoryPath(ladderLayout, ladder.runLength)} />
            )}
            {Array.from({ length: ladder.runLength + 1 }, (_, step) => {
                const { x, y } = getStepPoint(step);
                return (
                    <G key={step}>
                        <Circle
                            cx={x}
                            cy={y}
                            r={step === 0 ? ballRadius * 0.75 : ballRadius}
                            fill={white}
                            stroke={navy}
                            strokeWidth={1.4}
                        />
                        {step > 0 && (
                            <DrawingLabel
                                x={x}
                                y={y + ballRadius * 0.4}
                                fill={navy}
                                fontSize={ballRadius * 1.15}
                                fontFamily={fontFamilies.condensedBold}
                            >
                                {step}
                            </DrawingLabel>
                        )}
                    </G>
                );
            })}
            {ladder.isEnded ? (
                <G
                    transform={`translate(${missedBallX} ${lastBall.y + Math.min(16, stepHeight / 2)})`}
                    stroke={white}
                    strokeWidth={2}
                >
                    <Circle r={ballRadius} fill={navy} />
                    <Path d="M-4.5 -4.5 l9 9 m0 -9 l-9 9" strokeLinecap="round" />
                </G>
            ) : (
                <Circle cx={lastBall.x} cy={lastBall.y} r={ballRadius * 1.35} fill="none" stroke={amber} strokeWidth={3} />
            )}
        </>
    );
}
