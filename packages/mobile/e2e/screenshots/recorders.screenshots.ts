import { DEMO_LOGIN } from '../../dev/demoLogin';
import type { AppPage } from '../AppPage';
import { test } from './fixtures';

const GOLDEN_ANGLE = 2.39996;

/** Taps along a spiral that is centred short and left of the hole. */
async function recordSpiral(app: AppPage, startIndex: number, endIndex: number): Promise<void> {
    for (let index = startIndex; index < endIndex; index += 1) {
        const radiusCm = 25 + ((index * 37) % 115);
        await app.tapGreen(radiusCm * Math.cos(index * GOLDEN_ANGLE) - 25, radiusCm * Math.sin(index * GOLDEN_ANGLE) - 25);
    }
}

test('setup', async ({ app, t, captureScreen }) => {
    await app.signIn(DEMO_LOGIN);
    await app.pressButton(t('modes.target.name'));
    await captureScreen('setup');
    await app.pressRow(t('setup.when'));
    await captureScreen('setup-when');
    await app.pressButton(t('common.cancel'));
    await app.pressButton(t('clubs.add'));
    await app.pressButton(t('common.save'));
    await captureScreen('setup-add-club-invalid');
});

test('target recorder', async ({ app, page, context, t, captureScreen }) => {
    await app.signIn(DEMO_LOGIN);
    await app.startSession('target');
    await recordSpiral(app, 0, 9);
    await app.pressButton(t('zones.holed'));
    await captureScreen('target-holed');
    await recordSpiral(app, 9, 19);
    await captureScreen('target');
    await app.selectOption(/^6/);
    const { x, y } = await app.getGreenPoint(-70, -85);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 5 });
    await captureScreen('target-dragging', { isDragging: true });
    await page.mouse.up();
    await app.pressButton(t('common.close'));
    await captureScreen('target-leave');
    await page.reload();
    await app.getButton(t('recorder.resume')).waitFor();
    await captureScreen('target-resume');
    await app.pressButton(t('recorder.resume'));
    await recordSpiral(app, 21, 100);
    await context.setOffline(true);
    await captureScreen('target-100-balls-offline');
});

test('Leap Frog recorder', async ({ app, t, captureScreen }) => {
    async function recordRun(runLength: number): Promise<void> {
        await app.pressButton(t('leapFrog.setMark'));
        for (let index = 0; index < runLength; index += 1) await app.pressButton(t('leapFrog.farther'));
    }

    await app.signIn(DEMO_LOGIN);
    await app.startSession('leapfrog');
    await captureScreen('leap-frog-start');
    await recordRun(3);
    await app.pressButton(t('leapFrog.notFarther'));
    await captureScreen('leap-frog-ended');
    await app.pressButton(t('leapFrog.newLadder'));
    await recordRun(4);
    await captureScreen('leap-frog');
    await app.pressButton(t('leapFrog.notFarther'));
    await app.pressButton(t('leapFrog.newLadder'));
    await recordRun(30);
    await captureScreen('leap-frog-run-of-30');
});
