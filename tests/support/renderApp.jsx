import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { createI18n, resolveLanguage } from '@i18n/i18n';
import { phonePlatform } from '@platform/phonePlatform';
import { getAppStores } from '@stores/appStores';

import { buildMembership } from './factories';
import { createFakeSyncServer } from './fakeSyncServer';
import { addPhoneListener, phone } from './phone/phoneState';
import { App } from '../../src/App';

/** Much faster than a query by role, which computes the accessibility of every element. */
function findControl(role, predicate = () => true) {
  return waitFor(() => {
    const controls = screen.root.findAll((node) => typeof node.type === 'string' && node.props.role === role);
    const control = controls.findLast(predicate);
    if (!control) {
      throw new Error(`no matching element has role=${role}`);
    }
    return control;
  });
}

/** Presses the tab with the given label. */
export async function openTab(label) {
  const tab = await findControl('tab', (node) => node.props.accessibilityLabel === label);
  await act(async () => fireEvent.press(tab));
}

/** Opens a route in the selected tab, without the taps that lead to it. */
export async function navigateTo(routeName, params) {
  const focusedScreens = screen.root.findAll(({ props }) => props.route && props.navigation?.isFocused());
  await act(async () => focusedScreens.at(-1).props.navigation.navigate(routeName, params));
}

function createServer(records, membership) {
  const otherMemberships = (records.memberships ?? []).filter(({ id }) => id !== membership.id);
  const server = createFakeSyncServer({ records: { ...records, memberships: [membership, ...otherMemberships] } });
  server.setIsReachable(!phone.isAirplaneMode);
  addPhoneListener('airplaneMode', (isAirplaneMode) => server.setIsReachable(!isAirplaneMode));
  return server;
}

/**
 * Renders App with the phone's adapters, connected to a fake sync server. With a session, it resolves once the tabs are
 * shown and the work entries are loaded.
 *
 * @param {object} [options]
 * @param {'owner' | 'worker' | 'sample' | 'signedOut'} [options.session]
 * @param {Record<string, object[]>} [options.records] The server's records by table. It adds a missing company.
 * @param {object} [options.membership] The user's membership.
 * @param {object} [options.phoneState] Initial values of `phone`.
 */
export async function renderApp({
  session = 'owner',
  records = {},
  membership = buildMembership({ role: session === 'worker' ? 'worker' : 'owner' }),
  phoneState,
} = {}) {
  Object.assign(phone, phoneState);
  const language = resolveLanguage('system', [phone.languageTag]);
  const server = createServer(records, membership);
  let getSessionState;

  // Stores belong to a platform object, so a new object starts the app with nothing but its storage.
  async function startApp() {
    const platform = { ...phonePlatform, httpAdapter: server.httpAdapter, createWebSocket: server.createWebSocket };
    getSessionState = getAppStores(platform).sessionStore.getState;
    await renderAsync(<App platform={platform} />);
    await findControl('button');
  }

  async function waitForWorkspace() {
    await findControl('tab');
    await waitFor(() => expect(getSessionState().workspace.replica.getAreWorkEntriesLoaded()).toBe(true));
  }

  async function startSession() {
    const { authApi, enterSample, startSession: startAccountSession } = getSessionState();
    if (session === 'sample') {
      await enterSample(language);
    } else {
      const login = await authApi.logIn(server.getLogin(membership));
      await startAccountSession(login, login.memberships[0]);
    }
  }

  await startApp();
  if (session !== 'signedOut') {
    await act(startSession);
    await waitForWorkspace();
  }

  return {
    server,
    membership,

    syncNow: () => act(() => getSessionState().workspace.syncEngine.syncNow()),

    async restart() {
      await screen.unmountAsync();
      await waitFor(() => expect(getSessionState().isRestored).toBe(false));
      await startApp();
    },

    /** Signs in as membership through the form, starting on the Welcome screen. */
    async signIn() {
      const { t } = createI18n(language);
      const { email, password } = server.getLogin(membership);
      fireEvent.press(await screen.findByText(t('auth:signIn.title')));
      fireEvent.changeText(await screen.findByLabelText(t('auth:signIn.email')), email);
      fireEvent.changeText(screen.getByLabelText(t('auth:signIn.password')), password);
      fireEvent(screen.getByLabelText(t('auth:signIn.password')), 'submitEditing');
      await waitForWorkspace();
    },
  };
}
