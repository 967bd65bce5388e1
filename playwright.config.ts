import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/programs.cjs';

// A full Chromium starts two more renderers in every context for its address bar, even when headless. This switch
// replaces Playwright's own, so the second group repeats what matters here from that.
const UNWANTED_FEATURES = [
    ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
    ...[
        'PaintHolding',
        'HttpsUpgrades',
        'MediaRouter',
        'OptimizationHints',
        'NetworkTimeServiceQuerying',
        'PreconnectToSearch',
        'AimEnabled',
        'AvoidUnnecessaryBeforeUnloadCheckSync'
    ]
].join();

export default defineConfig({
    testDir: 'tests/browser',
    testMatch: '*.spec.ts',
    workers: 2,
    fullyParallel: true,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env.CI),

    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        timezoneId: 'UTC',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        permissions: ['camera'],
        launchOptions: {
            executablePath: findChromium(),
            args: ['--use-fake-device-for-media-stream', '--disable-gpu', `--disable-features=${UNWANTED_FEATURES}`]
        }
    }
});
