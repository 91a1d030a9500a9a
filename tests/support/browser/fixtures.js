import { test as baseTest, expect } from '@playwright/test';

import { createI18n, resolveLanguage } from '@i18n/i18n';

import { DEVICE_SETTINGS_KEY } from '../../../dev/platform/deviceSettings';
import { generateDevCompany } from '../../../dev/seed/devCompany';
import { startApiServer } from '../apiServer';
import { createDevice } from './device';
import { METRO_URL } from './metro';

const CLIENTS = {
  phone: { pagePath: '/phone.html', viewport: { width: 390, height: 844 } },
  office: { pagePath: '/office.html', viewport: { width: 1440, height: 900 } },
};

const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

async function createDeviceContext(browser, { client, settings }) {
  const localStorage = [{ name: DEVICE_SETTINGS_KEY, value: JSON.stringify(settings) }];
  const context = await browser.newContext({
    viewport: CLIENTS[client].viewport,
    storageState: { cookies: [], origins: [{ origin: METRO_URL, localStorage }] },
  });
  // Metro's sockets stay unconnected, so that saving a file does not reload a page under test.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  return context;
}

/** React only logs an error that a boundary catches. Chromium also logs each failed request, which tests provoke. */
function watchPageErrors(context, onError) {
  context.on('weberror', (webError) => onError(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
      onError(message.text());
    }
  });
}

export const test = baseTest.extend({
  /** Translates a key of the app's locale files into the language of the browser. */
  t: async ({ locale }, provide) => {
    await provide(createI18n(resolveLanguage('system', [locale])).t);
  },

  /** Further settings of apiServer; a spec file sets them with test.use. */
  apiEnvironment: [{}, { scope: 'worker', option: true }],

  /** The real server on a temporary database. It starts when the first test asks for it. */
  apiServer: [
    async ({ apiEnvironment }, provide) => {
      const environment = { CORS_ORIGINS: JSON.stringify([METRO_URL]), ...apiEnvironment };
      const apiServer = await startApiServer({ environment });
      await provide(apiServer);
      await apiServer.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Seeds a new company, by default a copy of the dev company. Each returned account is a `session` of openDevice. */
  seedCompany: async ({ apiServer }, provide) => {
    await provide(async (records = generateDevCompany({}).records) => {
      const { accounts } = await apiServer.seedCompany({ records });
      const sessions = accounts.map((account) => ({ ...account, apiUrl: apiServer.apiUrl }));
      const [worker, secondWorker] = sessions.filter(({ role }) => role === 'worker');
      return { records, owner: sessions.find(({ role }) => role === 'owner'), worker, secondWorker };
    });
  },

  /**
   * Opens the app in a browser context of its own. `session` is "sample", "signedOut" or an account of seedCompany.
   * An uncaught or logged error in one of its pages fails the test, unless it matches `expectedErrorPattern`.
   */
  openDevice: async ({ browser, t }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({ session, client = 'phone', apiUrl = session.apiUrl, pageUrl, settings = {}, expectedErrorPattern }) => {
        const context = await createDeviceContext(browser, { client, settings });
        contexts.push(context);
        watchPageErrors(context, (errorText) => {
          if (!expectedErrorPattern?.test(errorText)) {
            pageErrors.push(errorText);
          }
        });

        const device = createDevice({ page: await context.newPage(), client, t });
        const query = new URLSearchParams(apiUrl && { apiUrl });
        await device.page.goto(pageUrl ?? `${CLIENTS[client].pagePath}?${query}`);
        if (session === 'sample') {
          await device.enterSample();
        } else if (session !== 'signedOut') {
          await device.signIn(session);
        }
        return device;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'page errors').toEqual([]);
  },
});

export { expect };
