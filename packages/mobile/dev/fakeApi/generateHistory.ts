import { addSeconds, min, set, subDays, subHours } from 'date-fns';
import { toSessionStart } from '../../src/domain/calendar';
import { clampValue } from '../../src/domain/clampValue';
import { getNextLadderNumber, isLeapResultAllowed } from '../../src/domain/ladders';
import { MAX_OFFSET_CM } from '../../src/domain/limits';
import { calculateDurationSeconds } from '../../src/domain/shotSummary';
import type { Club, Session, Shot } from '../../src/domain/types';
import { calculateDistanceCm, classifyOffset } from '../../src/domain/zones';
import { createSeededRandom, generateInteger, generateNormal, generateUuid, pickItem, type RandomSource } from './random';

/** `spreadFactor` scales the dispersion, so that the clubs differ at the same distance. */
const CLUB_MODELS = [
    { name: '8-iron', spreadFactor: 0.92, distancesM: [8, 12, 15, 18, 25] },
    { name: 'Pitching wedge', spreadFactor: 0.84, distancesM: [5, 8, 10, 10, 15, 22] },
    { name: 'Sand wedge', spreadFactor: 1.05, distancesM: [5, 8, 10, 12, 24] },
    { name: 'Lob wedge', spreadFactor: 1.3, distancesM: [4, 5, 8, 12] },
];

/** The standard deviation in depth from 10 m. These values give tap-in rates of about 38% and 58%. */
const INITIAL_SPREAD_CM = 108;
const FINAL_SPREAD_CM = 76;
const HOLED_RADIUS_CM = 14;
const FARTHER_PROBABILITY = 0.72;
const LEAP_FROG_INTERVAL = 5;

interface HistoryOptions {
    seed: number;
    sessionCount: number;
    dayCount: number;
    endTime: Date;
}

interface GeneratedHistory {
    clubs: Club[];
    sessions: Session[];
}

type ShotFieldGenerator = (earlierShots: readonly Shot[]) => Partial<Shot>;

function generateTargetFields(random: RandomSource, spreadCm: number): Partial<Shot> {
    const generateCoordinateCm = (mean: number, deviation: number): number =>
        clampValue(Math.floor((mean + deviation * generateNormal(random)) * spreadCm), -MAX_OFFSET_CM, MAX_OFFSET_CM);
    // The negative means bias the misses to the left and short.
    const offset = { xCm: generateCoordinateCm(-0.24, 0.65), yCm: generateCoordinateCm(-0.42, 1) };
    if (calculateDistanceCm(offset) <= HOLED_RADIUS_CM) return { zone: 'holed' };
    return { x_cm: offset.xCm, y_cm: offset.yCm, zone: classifyOffset(offset) };
}

function generateLeapFrogFields(random: RandomSource, earlierShots: readonly Shot[]): Partial<Shot> {
    const openLadderResult = random() < FARTHER_PROBABILITY ? 'farther' : 'not_farther';
    const result = isLeapResultAllowed(earlierShots, 'mark') ? 'mark' : openLadderResult;
    return { leap_result: result, ladder_no: getNextLadderNumber(earlierShots, result) };
}

function generateShots(random: RandomSource, startTime: Date, generateFields: ShotFieldGenerator): Shot[] {
    const shotCount = generateInteger(random, 22, 45);
    const shots: Shot[] = [];
    let shotTime = startTime;
    while (shots.length < shotCount) {
        shotTime = addSeconds(shotTime, generateInteger(random, 15, 50));
        shots.push({
            id: generateUuid(random),
            seq: shots.length + 1,
            x_cm: null,
            y_cm: null,
            zone: null,
            leap_result: null,
            ladder_no: null,
            shot_at: shotTime.toISOString(),
            ...generateFields(shots),
        });
    }
    return shots;
}

/** Spreads the sessions over the days, oldest first. The last one starts at least an hour before `endTime`, on its day if possible. */
function generateStartTimes(random: RandomSource, { sessionCount, dayCount, endTime }: HistoryOptions): Date[] {
    const startTimes = Array.from({ length: sessionCount }, (_, index) => {
        const daysAgo = index === 0 ? 0 : Math.floor(((index + random() - 0.5) * dayCount) / sessionCount);
        const timeOfDay = { hours: generateInteger(random, 8, 18), minutes: generateInteger(random, 0, 59), seconds: 0 };
        return min([set(subDays(endTime, daysAgo), timeOfDay), subHours(endTime, 1)]);
    });
    return startTimes.sort((first, second) => first.getTime() - second.getTime());
}

/** Generates the practice of a golfer who improves steadily. The same options give the same rows. */
export function generateHistory(options: HistoryOptions): GeneratedHistory {
    const random = createSeededRandom(options.seed);
    const clubModels = CLUB_MODELS.map((model, index) => {
        const createdAt = addSeconds(subDays(options.endTime, options.dayCount), index).toISOString();
        const timestamps = { created_at: createdAt, updated_at: createdAt };
        return { ...model, club: { id: generateUuid(random), name: model.name, archived: false, deleted: false, ...timestamps } };
    });

    const sessions = generateStartTimes(random, options).map((startTime, index): Session => {
        const { club, spreadFactor, distancesM } = pickItem(random, clubModels);
        const distanceM = pickItem(random, distancesM);
        const baseSpreadCm = INITIAL_SPREAD_CM + ((FINAL_SPREAD_CM - INITIAL_SPREAD_CM) * index) / options.sessionCount;
        const spreadCm = baseSpreadCm * spreadFactor * (distanceM / 10) ** 0.3;
        const mode = (options.sessionCount - index) % LEAP_FROG_INTERVAL === 2 ? 'leapfrog' : 'target';
        const shots = generateShots(random, startTime, (earlierShots) =>
            mode === 'target' ? generateTargetFields(random, spreadCm) : generateLeapFrogFields(random, earlierShots)
        );
        const durationSeconds = calculateDurationSeconds(shots);
        return {
            id: generateUuid(random),
            mode,
            club_id: club.id,
            distance_m: distanceM,
            ...toSessionStart(startTime),
            duration_s: durationSeconds,
            status: 'saved',
            updated_at: addSeconds(startTime, durationSeconds).toISOString(),
            deleted: false,
            shots,
        };
    });
    return { clubs: clubModels.map(({ club }) => club), sessions };
}
