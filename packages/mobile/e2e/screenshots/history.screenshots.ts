import { subDays } from 'date-fns';
import { DEMO_LOGIN } from '../../dev/demoLogin';
import { toSessionStart } from '../../src/domain/calendar';
import { buildLeapFrogSession, buildSession, DEFAULT_CLUB } from '../../tests/factories';
import { createAccount } from '../accounts';
import { test } from './fixtures';

const LONG_NAMED_CLUB = { ...DEFAULT_CLUB, name: 'Old Mashie Wedge 56°' };

test('six months of history', async ({ app, page, t, captureScreen }) => {
    await app.signIn(DEMO_LOGIN);
    await captureScreen('history-practice');
    await app.openTab('insights');
    await captureScreen('history-insights');
    await captureScreen('full-insights', { isFullHeight: true });
    await app.selectOption(t('insights.periods.days'));
    await captureScreen('history-insights-days');
    await app.selectOption(t('insights.periods.months'));
    await app.pressButton('Sand wedge');
    await captureScreen('history-insights-months-one-club');
    await app.openTab('sessions');
    await app.pressRow(t('modes.target.name'));
    await captureScreen('history-target-detail');
    await captureScreen('full-target-detail', { isFullHeight: true });
    await app.pressButton(t('sessions.edit'));
    await captureScreen('history-edit');
    await app.pressButton(t('common.back'));
    await app.pressButton(t('common.back'));
    await app.pressRow(t('modes.leapfrog.name'));
    await captureScreen('history-leap-frog-detail');
    await app.pressButton(t('sessions.delete'));
    await captureScreen('history-delete');
    await app.pressButton(t('common.cancel'));
    await app.pressButton(t('common.back'));
    await app.swipeLeft(page.getByRole('button', { name: t('modes.target.name') }).nth(1));
    await captureScreen('history-sessions-swiped');
});

test('empty account', async ({ app, t, captureScreen }) => {
    await app.signIn(await createAccount());
    for (const tab of ['sessions', 'insights', 'practice'] as const) {
        await app.openTab(tab);
        await captureScreen(`empty-${tab}`);
    }
    await app.pressButton(t('modes.target.name'));
    await captureScreen('empty-setup');
    await app.pressButton(t('common.back'));
    await app.openTab('settings');
    await app.pressRow(t('clubs.manage'));
    await captureScreen('empty-clubs');
});

test('one holed shot with a 20-character club', async ({ app, t, captureScreen }) => {
    await app.signIn(await createAccount([LONG_NAMED_CLUB], [buildSession(toSessionStart(new Date()))]));
    for (const tab of ['practice', 'insights', 'sessions'] as const) {
        await app.openTab(tab);
        await captureScreen(`single-${tab}`);
    }
    await app.pressRow(t('modes.target.name'));
    await captureScreen('single-detail');
    await captureScreen('full-single-detail', { isFullHeight: true });
    await app.pressButton(t('sessions.repeat'));
    await captureScreen('single-recorder');
});

test('only Leap Frog, a month ago', async ({ app, t, captureScreen }) => {
    await app.signIn(await createAccount([DEFAULT_CLUB], [buildLeapFrogSession([0, 30], toSessionStart(subDays(new Date(), 30)))]));
    await captureScreen('stale-practice');
    await app.openTab('insights');
    await captureScreen('stale-insights-only-leap-frog');
    await app.selectOption(t('insights.periods.days'));
    await captureScreen('stale-insights-empty-range');
    await app.openTab('sessions');
    await app.pressRow(t('modes.leapfrog.name'));
    await captureScreen('stale-detail-long-run');
});
