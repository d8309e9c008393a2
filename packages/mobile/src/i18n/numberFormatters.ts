import type { TFunction } from 'i18next';
import type { DistanceBand } from '../domain/clubStatistics';
import { toWholePercent } from '../domain/shotSummary';
import type { UnitSystem } from '../domain/types';
import { FT3_RADIUS_CM } from '../domain/zones';
import type { LocaleSettings } from './localeSettings';

const METRES_PER_YARD = 0.9144;
/** 30.47 instead of 30.48, so that the edge of the tap-in zone is exactly 3 ft. */
const CENTIMETRES_PER_FOOT = FT3_RADIUS_CM / 3;

/** Shown for a statistic that has no data. */
export const MISSING_VALUE = '–';

export interface NumberFormatters {
    formatCount(count: number): string;
    formatPercent(share: number | null): string;
    /** Formats a chip's length in whole metres or yards. */
    formatDistance(distanceM: number, unitSystem?: UnitSystem): string;
    formatDistanceBand(band: DistanceBand): string;
    /** Formats a ball's distance from the hole. */
    formatProximity(distanceCm: number): string;
    /** Formats the radius of a view or guide ring in whole metres or feet. */
    formatRadius(radiusCm: number): string;
}

export function createNumberFormatters(
    settings: Pick<LocaleSettings, 'languageTag' | 'unitSystem'>,
    t: TFunction
): NumberFormatters {
    const integerFormat = new Intl.NumberFormat(settings.languageTag, { maximumFractionDigits: 0 });
    const decimalFormat = new Intl.NumberFormat(settings.languageTag, { maximumFractionDigits: 1 });
    const percentFormat = new Intl.NumberFormat(settings.languageTag, { style: 'percent' });
    const isImperial = settings.unitSystem === 'imperial';

    function formatDistances(distancesM: number[], unitSystem = settings.unitSystem): string {
        const metresPerUnit = unitSystem === 'imperial' ? METRES_PER_YARD : 1;
        const value = distancesM.map((distanceM) => integerFormat.format(distanceM / metresPerUnit)).join('–');
        return t(unitSystem === 'imperial' ? 'units.yards' : 'units.metres', { value });
    }

    return {
        formatCount: (count) => integerFormat.format(count),
        formatPercent: (share) => (share === null ? MISSING_VALUE : percentFormat.format(toWholePercent(share) / 100)),
        formatDistance: (distanceM, unitSystem) => formatDistances([distanceM], unitSystem),
        formatDistanceBand: ({ minDistanceM, maxDistanceM }) => formatDistances([minDistanceM, maxDistanceM]),
        formatProximity(distanceCm) {
            // Rounding up keeps a ball just outside the tap-in zone from reading as 3 ft.
            const distanceFt = Math.ceil((distanceCm / CENTIMETRES_PER_FOOT) * 10) / 10;
            if (isImperial) return t('units.feet', { value: decimalFormat.format(distanceFt) });
            if (Math.round(distanceCm) < 100) return t('units.centimetres', { value: integerFormat.format(distanceCm) });
            return t('units.metres', { value: decimalFormat.format(distanceCm / 100) });
        },
        formatRadius(radiusCm) {
            if (isImperial) return t('units.feet', { value: integerFormat.format(radiusCm / CENTIMETRES_PER_FOOT) });
            return t('units.metres', { value: integerFormat.format(radiusCm / 100) });
        },
    };
}
