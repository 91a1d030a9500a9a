import { buildCompany, buildMembership } from './factories';
import { createFakeSyncAccounts } from './fakeSyncAccounts';
import { createFakeSyncDatabase } from './fakeSyncDatabase';
import { createFakeSyncSockets } from './fakeSyncSockets';

function respondWithBody(body) {
  return { status: 200, body };
}

function respondWithError(statusCode, code) {
  return { status: statusCode, body: { code, message: `the fake sync server answers code=${code}` } };
}

/**
 * Returns the in-memory fake of the API, serving one company. Pass its httpAdapter and createWebSocket to the
 * code under test; the other members arrange and inspect its state.
 *
 * @param {object} [options]
 * @param {Record<string, object[]>} [options.records] By table. A company and an owner are added if omitted.
 * @param {number} [options.pageSize]
 */
export function createFakeSyncServer({ records: seededRecords, pageSize = 1_000 } = {}) {
  const records = { companies: [buildCompany()], memberships: [buildMembership()], ...seededRecords };
  const accounts = createFakeSyncAccounts({ company: records.companies[0], memberships: records.memberships });
  const requests = [];
  let isReachable = true;
  let findRejection = () => null;
  const sockets = createFakeSyncSockets({ getIsReachable: () => isReachable, isTokenValid: accounts.findMembership });
  const database = createFakeSyncDatabase({ records, pageSize, onCommit: sockets.announceToAll });

  function requireToken(handleRequest) {
    return (request) =>
      request.membership ? respondWithBody(handleRequest(request)) : respondWithError(401, 'invalid_token');
  }

  const handlersByRoute = {
    'POST /auth/login': ({ body }) => {
      const session = accounts.logIn(body);
      return session ? respondWithBody(session) : respondWithError(400, 'invalid_credentials');
    },
    'POST /auth/refresh': ({ body }) => {
      const session = accounts.refresh(body);
      return session ? respondWithBody(session) : respondWithError(401, 'invalid_token');
    },
    'POST /auth/logout': ({ body }) => {
      accounts.logOut(body);
      return { status: 204 };
    },
    'GET /sync/pull': requireToken(({ params }) => database.pull(params?.since)),
    'POST /sync/push': requireToken(({ body, membership }) => database.push(body.items, membership, findRejection)),
    'POST /media': requireToken(({ body }) => {
      const [photoId] = body.getAll('id');
      database.addMedia(photoId);
      return { id: photoId, url: `/media/${photoId}` };
    }),
  };

  async function httpAdapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (!isReachable) {
      throw new Error(`the fake sync server is unreachable for route=${route}`);
    }
    const request = {
      route,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      membership: accounts.findMembership(config.headers.Authorization?.replace('Bearer ', '')),
    };
    requests.push(request);
    const response = (await handlersByRoute[route]?.(request)) ?? respondWithError(404, 'not_found');
    return { status: response.status, data: JSON.stringify(response.body) ?? '', headers: {}, config };
  }

  function writeRecord(item, membership = records.memberships[0]) {
    const record = database.applyItem(item, membership);
    sockets.announceToAll();
    return record;
  }

  function expireTokens() {
    accounts.expireTokens();
    sockets.closeAll();
  }

  return {
    apiUrl: 'http://127.0.0.1:0',
    httpAdapter,
    createWebSocket: sockets.createWebSocket,
    /** Every request that arrived, as `{ route, params, body, membership }`. */
    requests,
    getLogin: accounts.getLogin,
    createCredentials: accounts.createCredentials,
    getRecord: database.getRecord,
    listRecords: database.listRecords,
    listMediaIds: database.listMediaIds,
    createBackup: database.createBackup,
    restoreBackup: database.restoreBackup,
    expireTokens,

    /** Creates or changes a record as another device of `membership` would. */
    upsertRecord: (table, recordId, payload, membership) =>
      writeRecord({ table, recordId, op: 'upsert', payload }, membership),

    deleteRecord: (table, recordId) => writeRecord({ table, recordId, op: 'delete', payload: {} }),

    revokeSessions() {
      accounts.revokeRefreshTokens();
      expireTokens();
    },

    setIsReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      if (!isReachable) {
        sockets.closeAll();
      }
    },

    /** Rejects each pushed item for which getErrorCode(item) returns a code. */
    rejectItems(getErrorCode) {
      findRejection = getErrorCode;
    },

    /** Answers a route such as `POST /sync/push` with the `{ status, body }` of handleRequest. Returns the undo. */
    stubRoute(route, handleRequest) {
      const originalHandler = handlersByRoute[route];
      handlersByRoute[route] = (request) => handleRequest(request, originalHandler);
      return () => {
        handlersByRoute[route] = originalHandler;
      };
    },
  };
}
