import { createFakeSyncServer } from '@tests/support/fakeSyncServer';

import { createApiClient } from './apiClient';
import { pullPage, pushItems, uploadMedia } from './syncApi';

function createFixture() {
  const server = createFakeSyncServer();
  const callbacks = {
    onTokenRefreshed: jest.fn(),
    onSessionExpired: jest.fn(),
    httpAdapter: jest.fn(server.httpAdapter),
  };
  const apiClient = createApiClient({ apiUrl: server.apiUrl, credentials: server.createCredentials(), ...callbacks });
  return { server, apiClient, ...callbacks };
}

test('gives a request a timeout by default', async () => {
  const { apiClient, httpAdapter } = createFixture();

  await apiClient.request({ url: '/sync/pull' });

  expect(httpAdapter.mock.calls[0][0].timeout).toBeGreaterThan(0);
});

test.each([
  [{ status: 403, body: { code: 'forbidden', message: '' } }, 'forbidden'],
  [{ status: 413 }, 'payload_too_large'],
  [{ status: 502 }, 'server_error'],
  [{ status: 200, body: '<html>Sign in to the Wi-Fi</html>' }, 'network_error'],
  [{ status: 200, body: { portal: true } }, 'network_error'],
])('the response %j to a pull rejects with code %s', async (response, code) => {
  const { server, apiClient } = createFixture();
  server.stubRoute('GET /sync/pull', () => response);

  await expect(pullPage(apiClient, null)).rejects.toMatchObject({ code });
});

test('a pull, a push and an upload that all get 401 share one refresh and are each retried', async () => {
  const { server, apiClient } = createFixture();
  server.expireTokens();

  await Promise.all([
    pullPage(apiClient, null),
    pushItems(apiClient, []),
    uploadMedia(apiClient, { photoId: 'photo', uploadPart: new Blob([]) }),
  ]);

  const routes = ['GET /sync/pull', 'POST /sync/push', 'POST /media'];
  expect(server.requests.map(({ route }) => route)).toEqual([...routes, 'POST /auth/refresh', ...routes]);
});

test('reports a refreshed token', async () => {
  const { server, apiClient, onTokenRefreshed } = createFixture();
  server.expireTokens();

  await pullPage(apiClient, null);

  expect(onTokenRefreshed).toHaveBeenCalledWith(apiClient.getToken());
});

test('a refused refresh expires the session', async () => {
  const { server, apiClient, onSessionExpired } = createFixture();
  server.revokeSessions();

  await expect(pullPage(apiClient, null)).rejects.toMatchObject({ code: 'session_expired' });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a 401 on the retry expires the session', async () => {
  const { server, apiClient, onSessionExpired } = createFixture();
  server.stubRoute('GET /sync/pull', () => ({ status: 401 }));

  await expect(pullPage(apiClient, null)).rejects.toMatchObject({ code: 'session_expired' });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test.each([
  ['times out', () => Promise.reject(new Error('timeout')), 'network_error'],
  ['gets a 503', () => ({ status: 503 }), 'server_error'],
  ["gets a proxy's 403", () => ({ status: 403, body: 'Blocked' }), 'server_error'],
])('a refresh that %s keeps the session', async (_, handleRefresh, code) => {
  const { server, apiClient, onSessionExpired } = createFixture();
  server.expireTokens();
  server.stubRoute('POST /auth/refresh', handleRefresh);

  await expect(pullPage(apiClient, null)).rejects.toMatchObject({ code });
  expect(onSessionExpired).not.toHaveBeenCalled();
});
