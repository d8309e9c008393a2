import type { UnitSystem } from '../../domain/types';
import { createI18n } from '../createI18n';
import { createNumberFormatters, type NumberFormatters } from '../numberFormatters';

function buildFormatters(languageTag: string, unitSystem: UnitSystem): NumberFormatters {
    return createNumberFormatters({ languageTag, unitSystem }, createI18n(languageTag).t);
}

const metricFormatters = buildFormatters('en-GB', 'metric');
const imperialFormatters = buildFormatters('en-US', 'imperial');
const germanFormatters = buildFormatters('de-DE', 'metric');

describe('formatCount', () => {
    it("uses the locale's group separator", () => {
        expect(germanFormatters.formatCount(1240)).toBe('1.240');
    });
});

describe('formatPercent', () => {
    it.each([
        [0, '0%'],
        [0.583, '58%'],
        [0.575, '58%'],
        [1, '100%'],
    ])('formats share %p as %s', (share, expectedText) => {
        expect(metricFormatters.formatPercent(share)).toBe(expectedText);
    });

    it('returns a dash for a null share', () => {
        expect(metricFormatters.formatPercent(null)).toBe('–');
    });

    it('has a no-break space before the percent sign in German', () => {
        expect(germanFormatters.formatPercent(0.58)).toBe('58\u00a0%');
    });
});

describe('formatDistance', () => {
    it('formats metres', () => {
        expect(metricFormatters.formatDistance(10)).toBe('10\u00a0m');
    });

    it('converts to whole yards', () => {
        expect(imperialFormatters.formatDistance(10)).toBe('11\u00a0yd');
    });

    it('prefers the unitSystem argument to the setting', () => {
        expect(imperialFormatters.formatDistance(10, 'metric')).toBe('10\u00a0m');
    });
});

describe('formatDistanceBand', () => {
    it('writes the unit once', () => {
        expect(metricFormatters.formatDistanceBand({ minDistanceM: 6, maxDistanceM: 10 })).toBe('6–10\u00a0m');
    });

    it('converts both bounds to yards', () => {
        expect(imperialFormatters.formatDistanceBand({ minDistanceM: 21, maxDistanceM: 40 })).toBe('23–44\u00a0yd');
    });
});

describe('formatProximity', () => {
    it('uses centimetres below one metre', () => {
        expect(metricFormatters.formatProximity(99.4)).toBe('99\u00a0cm');
    });

    it('uses metres when distanceCm rounds to 100', () => {
        expect(metricFormatters.formatProximity(99.5)).toBe('1\u00a0m');
    });

    it('rounds metres to one decimal', () => {
        expect(metricFormatters.formatProximity(337)).toBe('3.4\u00a0m');
    });

    it("uses the locale's decimal separator", () => {
        expect(germanFormatters.formatProximity(340)).toBe('3,4\u00a0m');
    });

    it('converts to feet with one decimal', () => {
        expect(imperialFormatters.formatProximity(72)).toBe('2.4\u00a0ft');
    });
});

describe('formatRadius', () => {
    it('formats whole metres', () => {
        expect(metricFormatters.formatRadius(200)).toBe('2\u00a0m');
    });

    it('converts to whole feet', () => {
        expect(imperialFormatters.formatRadius(600)).toBe('20\u00a0ft');
    });
});
