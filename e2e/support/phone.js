/** Runs in the page. A reload must not sign a signed-out user in again. */
const storeTokensOnce = (tokens) => {
  if (localStorage.getItem('hasStoredTokens')) return;

  localStorage.setItem('hasStoredTokens', 'true');
  localStorage.setItem('daytile.tokens', JSON.stringify(tokens));
};

/** Runs in the page. expo-localization reads these options, which Chromium leaves out. */
const reportUnitedStatesClock = () => {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;

  Intl.DateTimeFormat.prototype.resolvedOptions = function resolveWithClock() {
    return { ...resolvedOptions.call(this), hourCycle: 'h12', weekInfo: { firstDay: 1 } };
  };
};

/** Loads the app in a new page of `context`, signed in as `account` if one is given. */
const openApp = async (
  context,
  { appUrl, account, now, safeAreaInsets, uses24HourClock = true, fontScale },
) => {
  const page = await context.newPage();

  if (now) await context.clock.install({ time: new Date(now) });
  if (account) await page.addInitScript(storeTokensOnce, account.tokens);
  if (!uses24HourClock) await page.addInitScript(reportUnitedStatesClock);
  if (safeAreaInsets) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  }

  await page.goto(fontScale ? `${appUrl}&fontScale=${fontScale}` : appUrl);
  return page;
};

/** Returns the fake notification centre's `{ permission, pending, delivered }`. */
const getNotifications = (page) =>
  page.evaluate(() => window.daytileFakes.notifications.getState());

const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

const sendToBackground = (page) => setVisibility(page, 'hidden');

const returnToForeground = (page) => setVisibility(page, 'visible');

/** Changes the system permission, then returns to the app as a user would from system settings. */
const setNotificationPermission = async (page, permission) => {
  await page.evaluate((state) => window.daytileFakes.notifications.setState(state), { permission });
  await returnToForeground(page);
};

module.exports = {
  getNotifications,
  openApp,
  returnToForeground,
  sendToBackground,
  setNotificationPermission,
};
