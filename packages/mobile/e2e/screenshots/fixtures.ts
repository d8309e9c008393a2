import path from 'node:path';
import { test as appTest } from '../fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../screenshots');
const HIDE_DEV_OVERLAYS = 'body > :not(#root) { display: none !important }';
const ANIMATION_TIMEOUT_MS = 500;

/** `isFullHeight` enlarges the viewport until nothing scrolls. */
type CaptureScreen = (name: string, options?: { isFullHeight?: boolean; isDragging?: boolean }) => Promise<void>;

function measureScrollOverflow(): number {
    const scrollViews = Array.from(document.querySelectorAll('div')).filter(
        (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]')
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export const test = appTest.extend<{ captureScreen: CaptureScreen }>({
    async captureScreen({ page, context, viewport }, provide, { project }) {
        if (!viewport) throw new Error(`Project ${project.name} has no viewport.`);
        const devTools = await context.newCDPSession(page);
        const insets = viewport.height > 800 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await provide(async (name, { isFullHeight = false, isDragging = false } = {}) => {
            // A phone has no hover state.
            if (!isDragging) await page.mouse.move(0, 0);
            await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
            if (isFullHeight)
                await page.setViewportSize({ ...viewport, height: viewport.height + (await page.evaluate(measureScrollOverflow)) });
            await page.screenshot({
                style: HIDE_DEV_OVERLAYS,
                path: path.join(OUTPUT_DIRECTORY, project.name.replace('screenshots-', ''), `${name}.png`),
            });
            await page.setViewportSize(viewport);
        });
    },
});
