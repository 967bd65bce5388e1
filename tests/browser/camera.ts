import { expect, type App } from './fixtures';

/** Adds the shutter. A browser's camera says that it is ready a moment before it has a picture. */
export const withCamera = (app: App) =>
    Object.assign(app, {
        async takePhoto() {
            await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
            await app.tap('Take photo');
        }
    });
