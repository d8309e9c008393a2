import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createGreenViewport, DEFAULT_VIEW_RADIUS_CM, toPoint, type Point } from '../src/components/puttingGreen/greenGeometry';
import type { SessionMode } from '../src/domain/types';
import type { Login } from './accounts';

/** Operates the browser preview through the roles and labels that a user sees. */
export class AppPage {
    constructor(
        readonly page: Page,
        private readonly t: TFunction
    ) {}

    /** A dialog comes last in the document, so its button wins over one with the same name behind it. */
    getButton(name: string | RegExp): Locator {
        return this.page.getByRole('button', { name, exact: true }).last();
    }

    getText(text: string | RegExp): Locator {
        return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
    }

    async pressButton(name: string | RegExp): Promise<void> {
        await this.getButton(name).click();
    }

    /** Presses the first row whose label contains `text`. */
    async pressRow(text: string): Promise<void> {
        await this.page.getByRole('button', { name: text }).first().click();
    }

    async selectOption(name: string | RegExp): Promise<void> {
        await this.page.getByRole('radio', { name, exact: true }).click();
    }

    async fillField(label: string, text: string): Promise<void> {
        await this.page.getByLabel(label, { exact: true }).last().fill(text);
    }

    async openTab(tab: 'practice' | 'sessions' | 'insights' | 'settings'): Promise<void> {
        await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`), exact: true }).click();
    }

    async fillLogin({ email, password }: Login): Promise<void> {
        await this.fillField(this.t('auth.email'), email);
        await this.fillField(this.t('auth.password'), password);
    }

    async signIn(login: Login): Promise<void> {
        await this.page.goto('/');
        await this.fillLogin(login);
        await this.pressButton(this.t('auth.signIn'));
        await expect(this.getText(this.t('practice.thisWeek'))).toBeVisible();
    }

    async waitUntilSynced(): Promise<void> {
        await this.openTab('settings');
        await this.page.getByText(this.t('sync.syncedAt', { time: '' })).waitFor();
    }

    async startSession(mode: SessionMode): Promise<void> {
        await this.pressButton(this.t(`modes.${mode}.name`));
        await this.pressButton(this.t('setup.start'));
    }

    /** Returns the page coordinates of an offset in the recorder's 2 m view. */
    async getGreenPoint(xCm: number, yCm: number): Promise<Point> {
        const green = this.page.getByRole('img', { name: this.t('green.label') });
        await green.hover();
        const box = await green.evaluate((element) => element.getBoundingClientRect().toJSON());
        const { x, y } = toPoint(createGreenViewport(box, DEFAULT_VIEW_RADIUS_CM), { xCm, yCm });
        return { x: box.x + x, y: box.y + y };
    }

    async tapGreen(xCm: number, yCm: number): Promise<void> {
        const { x, y } = await this.getGreenPoint(xCm, yCm);
        await this.page.mouse.click(x, y);
    }

    async swipeLeft(locator: Locator): Promise<void> {
        await locator.dragTo(locator, { sourcePosition: { x: 220, y: 30 }, targetPosition: { x: 80, y: 30 }, steps: 10 });
    }
}
