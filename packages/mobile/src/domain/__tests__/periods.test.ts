import { getPeriodsRange, listPeriods } from '../periods';

it.each([
    ['days', '2026-12-27', '2027-01-09'],
    ['weeks', '2026-10-19', '2027-01-10'],
    ['months', '2026-02-01', '2027-01-31'],
] as const)('includes the current period in the range of %s', (unit, startDate, endDate) => {
    expect(getPeriodsRange({ unit, today: '2027-01-09', weekStartsOn: 1 })).toEqual({ startDate, endDate });
});

it('lists February as the month before 31 March', () => {
    const periods = listPeriods({ unit: 'months', today: '2027-03-31', weekStartsOn: 1 });

    expect(periods.at(-2)).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28' });
});
