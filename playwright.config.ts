import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const chromiumOnPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find((path) => existsSync(path));

export default defineConfig({
    testDir: 'tests/browser',
    testMatch: '*.spec.ts',
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env.CI),
    // A test that needs its second try is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        timezoneId: 'UTC',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        permissions: ['camera'],
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath,
            args: ['--use-fake-device-for-media-stream']
        }
    }
});
