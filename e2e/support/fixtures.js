const path = require('node:path');

const { expect, test: baseTest } = require('@playwright/test');

const { listUnlabelledControls } = require('./accessibility');
const accounts = require('./accounts');
const { SCREENSHOT_DIRECTORY } = require('./paths');
const { openApp } = require('./phone');
const { startApiServer, startPreviewServer } = require('./servers');
const { avoidMidnight } = require('./time');

/** Longer than the slowest transition, so that a screenshot shows the resting state. */
const SETTLE_DELAY_MS = 600;

const test = baseTest.extend({
  requiresEmailConfirmation: [false, { option: true, scope: 'worker' }],
  safeAreaInsets: [null, { option: true }],
  uses24HourClock: [true, { option: true }],
  fontScale: [null, { option: true }],
  colorSchemes: [['light', 'dark'], { option: true }],

  /** `getDate()` must name the same day from the start of a test to its end. */
  sameDayGuard: [
    async ({ timezoneId }, provide, { timeout }) => {
      await avoidMidnight(timezoneId, timeout);
      await provide();
    },
    { auto: true, timeout: 0 },
  ],

  apiUrl: [
    async ({ requiresEmailConfirmation }, provide) => {
      const server = await startApiServer({
        environment: {
          REQUIRE_EMAIL_CONFIRMATION: String(requiresEmailConfirmation),
          DEMO_TIMEZONE: 'Europe/Berlin',
        },
      });
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  appUrl: [
    async ({ apiUrl }, provide) => {
      const server = await startPreviewServer();
      await provide(`${server.url}/?api=${apiUrl}`);
      server.stop();
    },
    { scope: 'worker' },
  ],

  /** `createAccount({ email, plan, ...userFields })` signs up a new, onboarded account. */
  createAccount: ({ apiUrl, timezoneId }, provide) =>
    provide((options) => accounts.createAccount(apiUrl, { timezone: timezoneId, ...options })),

  account: async ({ createAccount }, provide) => provide(await createAccount()),

  /** The seeded account. All tests of a worker share it, so leave its data as it is. */
  demoAccount: async ({ apiUrl }, provide) =>
    provide(await accounts.signIn(apiUrl, accounts.DEMO_CREDENTIALS)),

  /**
   * `openPhone({ account, now, ...contextOptions })` returns the page of a new phone with its own
   * storage. `now` starts its clock at that instant. An uncaught error in the app fails the test.
   */
  openPhone: async ({ browser, appUrl, safeAreaInsets, uses24HourClock, fontScale }, provide) => {
    const phoneOptions = { appUrl, safeAreaInsets, uses24HourClock, fontScale };
    const contexts = [];
    const pageErrors = [];

    await provide(async ({ account, now, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      return openApp(context, { ...phoneOptions, account, now });
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /**
   * `capture(page, name)` saves `screenshots/<name>-<390|320|large>-<light|dark>.png`, and fails the
   * test if a visible control lacks a role or a label.
   */
  capture: ({ colorSchemes }, provide, { project }) =>
    provide(async (page, name) => {
      const variant = project.name.replace('screenshots-', '');

      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, `${name}-${variant}-${colorScheme}.png`),
        });
      }
      await page.emulateMedia({ colorScheme: 'light' });

      expect.soft(await listUnlabelledControls(page), `Unlabelled controls in ${name}`).toEqual([]);
    }),
});

module.exports = { expect, test };
