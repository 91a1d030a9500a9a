import { getAdapter } from 'axios';

const FAULT_PROBABILITY = 0.2;
const FAULTS = ['lostRequest', 'lostReply', 'errorBeforeCommit', 'errorAfterCommit', 'captivePortal', 'expiredToken'];

const RESPONSES_BY_FAULT = {
  errorBeforeCommit: { status: 503, data: 'Service Unavailable', headers: {} },
  captivePortal: { status: 200, data: '<html>Sign in to the Wi-Fi</html>', headers: {} },
};

/**
 * Returns an axios adapter that reaches server unreliably. `interleaveActions` runs other steps of the history while the
 * request and while the reply is in flight. `onPushed` gets every result that the server gave.
 */
export function createFaultyAdapter(server, { pickFault, interleaveActions, onPushed }) {
  const sendToServer = server.httpAdapter ?? getAdapter('http');
  const expiredAuthorizations = new Set();

  async function forwardRequest(config) {
    if (expiredAuthorizations.has(config.headers.Authorization)) {
      config.headers.set('Authorization', 'Bearer expired');
    }
    const response = await sendToServer(config);
    if (config.url === '/auth/refresh' && response.status === 200) {
      // Within one second, the real server issues the same token again.
      expiredAuthorizations.delete(`Bearer ${JSON.parse(response.data).token}`);
    }
    if (config.url === '/sync/push' && response.status === 200) {
      onPushed(JSON.parse(config.data).items, JSON.parse(response.data).results);
    }
    return response;
  }

  return async (config) => {
    const fault = pickFault(FAULT_PROBABILITY, FAULTS);
    if (fault === 'expiredToken' && config.headers.Authorization) {
      expiredAuthorizations.add(config.headers.Authorization);
    }
    await interleaveActions();
    if (fault === 'lostRequest') {
      throw new Error('the request was lost');
    }
    const response = RESPONSES_BY_FAULT[fault] ?? (await forwardRequest(config));
    await interleaveActions();
    if (fault === 'lostReply') {
      throw new Error('the reply was lost');
    }
    return fault === 'errorAfterCommit' ? { status: 502, data: 'Bad Gateway', headers: {} } : { ...response };
  };
}
