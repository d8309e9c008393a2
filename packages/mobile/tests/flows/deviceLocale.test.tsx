import { screen } from 'expo-router/testing-library';
import { buildHistory } from '../factories';
import { renderApp } from '../renderApp';
import { pressButtons } from '../userActions';

jest.mock('expo-localization', () => {
    const locales = [{ languageCode: 'pt', languageTag: 'pt-BR', measurementSystem: 'metric', decimalSeparator: ',' }];
    const calendars = [{ firstWeekday: 1, uses24hourClock: true }];
    return { useLocales: () => locales, useCalendars: () => calendars };
});

const LAST_SUNDAY = buildHistory(['2027-01-03']);

it("starts the goal's week on the phone's first weekday", async () => {
    await renderApp({ sessions: LAST_SUNDAY });

    expect(screen.getByText('1/3')).toBeVisible();
});

it("starts the chart's weeks on the phone's first weekday", async () => {
    await renderApp({ sessions: LAST_SUNDAY, initialUrl: '/insights' });

    expect(screen.getByText(/^Week of 3 Jan/)).toBeVisible();
});

it('separates CSV cells with semicolons where the decimal separator is a comma', async () => {
    const { sharedFiles } = await renderApp({ initialUrl: '/settings/data' });

    await pressButtons(/^Export for a spreadsheet/);

    expect(sharedFiles[0]?.content).toContain('session_id;date;');
});
