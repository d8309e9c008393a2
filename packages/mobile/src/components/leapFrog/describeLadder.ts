import type { TFunction } from 'i18next';
import type { Ladder } from '../../domain/ladders';
import { isNewBestRun, type LeapFrogScore } from '../../domain/leapFrogScore';
import type { RecorderStatus } from '../recorder/RecorderStatusLine';

function compareRunWithBest({ runLength, isEnded }: Ladder, runToBeat: number, t: TFunction): string | undefined {
    if (runToBeat === 0) return isEnded ? undefined : t('leapFrog.fartherHint');
    if (isNewBestRun(runLength, runToBeat)) return t('leapFrog.newBest');
    if (!isEnded) return t('leapFrog.toBeatBest', { count: runToBeat - runLength + 1 });
    return runLength === runToBeat ? t('leapFrog.equalsBest') : t('leapFrog.shortOfBest', { count: runToBeat - runLength });
}

export function describeLadder({ currentLadder, endedLadders, runToBeat }: LeapFrogScore, t: TFunction): RecorderStatus {
    const ladderTitle = t('leapFrog.ladder', { number: endedLadders.length + 1 });
    if (!currentLadder) return { title: ladderTitle, detail: t('leapFrog.markHint') };
    return {
        title: currentLadder.isEnded ? t('leapFrog.endedRun', { run: currentLadder.runLength }) : ladderTitle,
        detail: compareRunWithBest(currentLadder, runToBeat, t),
    };
}
