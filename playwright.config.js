const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./e2e/support/chromium');

const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  deviceScaleFactor: 2,
  safeAreaInsets: { top: 24, bottom: 0 },
  uses24HourClock: false,
};

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots-390',
      testMatch: '*.scenes.js',
      use: { deviceScaleFactor: 2, safeAreaInsets: { top: 54, bottom: 34 } },
    },
    { name: 'screenshots-320', testMatch: '*.scenes.js', use: SMALL_PHONE },
    {
      name: 'screenshots-large',
      testMatch: '*.scenes.js',
      use: { ...SMALL_PHONE, fontScale: 2, colorSchemes: ['light'] },
    },
  ],
});
