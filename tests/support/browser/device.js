import { DEVICE_SETTINGS_KEY } from '../../../dev/platform/deviceSettings';

const ROOT_ROUTE_NAMES_BY_TAB = {
  review: 'ReviewList',
  map: 'Map',
  customers: 'CustomerList',
  orders: 'OrderList',
  record: 'RecordHome',
  reports: 'Reports',
  more: 'More',
};

/** Wraps a page that shows the app. Only the phone client has a simulated GPS and text size. */
export function createDevice({ page, client, t }) {
  function updateDeviceSettings(changes) {
    return page.evaluate(
      ([key, changedSettings]) => {
        localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changedSettings }));
        // The browser sends this event to every document but the one that wrote.
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [DEVICE_SETTINGS_KEY, changes],
    );
  }

  function getTab(tabName) {
    return page.getByRole('tab', { name: t(`tabs.${ROOT_ROUTE_NAMES_BY_TAB[tabName]}`), exact: true });
  }

  async function submitSignIn({ email, password }) {
    await page.getByLabel(t('auth:signIn.email'), { exact: true }).fill(email);
    await page.getByLabel(t('auth:signIn.password'), { exact: true }).fill(password);
    await page.keyboard.press('Enter');
  }

  return {
    page,
    client,
    openTab: (tabName) => getTab(tabName).click(),
    restart: () => page.reload(),

    async duplicateBrowserTab() {
      const secondPage = await page.context().newPage();
      await secondPage.goto(page.url());
      return createDevice({ page: secondPage, client, t });
    },

    async enterSample() {
      await page.getByRole('button', { name: t('auth:welcome.trySample') }).click();
      await getTab('more').waitFor();
    },

    submitSignIn,

    /** Starts on the Welcome screen, and resolves once the workspace is downloaded. */
    async signIn(account) {
      await page.getByRole('button', { name: t('auth:signIn.title'), exact: true }).click();
      await submitSignIn(account);
      await getTab('more').waitFor();
    },

    setAirplaneMode: (isAirplaneMode) =>
      client === 'phone' ? updateDeviceSettings({ isAirplaneMode }) : page.context().setOffline(isAirplaneMode),
    setPosition: (position) => updateDeviceSettings(position),
    setLocationPermission: (locationPermission) => updateDeviceSettings({ locationPermission }),
    setFontScale: (fontScale) => updateDeviceSettings({ fontScale }),

    /** @param {string} text HH:MM or YYYY-MM-DD */
    async confirmDateTimePicker(text) {
      await page.getByTestId('date-time-picker').fill(text);
      await page.getByTestId('date-time-confirm').click();
    },
  };
}
