import { create as createAxios } from 'axios';

import { ApiError, isRejection } from './ApiError';

const DEFAULT_TIMEOUT_MS = 25_000;

function createResponseError({ status: statusCode, data: body }, url) {
  const message = `url=${url} answered status=${statusCode}`;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', message, statusCode);
  }
  if (typeof body?.code === 'string') {
    return new ApiError(body.code, body.message, statusCode);
  }
  return new ApiError('server_error', message, statusCode);
}

function readResponseBody(response, url) {
  if (response.status >= 300) {
    throw createResponseError(response, url);
  }
  // axios returns text that it cannot parse, such as the page of a captive portal.
  if (typeof response.data === 'string' && response.data !== '') {
    throw new ApiError('network_error', `url=${url} answered a body that is not JSON`);
  }
  return response.data;
}

/**
 * Returns a client whose `request(axiosConfig)` resolves to the response body or rejects with an ApiError. With
 * credentials it sends the token, and answers a 401 with one refresh and one retry.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 * @param {{ token: string, refreshToken: string, companyId: string }} [options.credentials]
 * @param {(token: string) => void | Promise<void>} [options.onTokenRefreshed]
 * @param {() => void} [options.onSessionExpired]
 */
export function createApiClient({ apiUrl, httpAdapter, credentials, onTokenRefreshed, onSessionExpired }) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });
  let token = credentials?.token;
  let pendingRefresh = null;

  async function sendRequest(config, bearerToken) {
    const authorization = bearerToken && { Authorization: `Bearer ${bearerToken}` };
    try {
      return await http.request({ ...config, headers: { ...config.headers, ...authorization } });
    } catch (error) {
      throw new ApiError('network_error', `url=${config.url} failed: ${error.message}`);
    }
  }

  function expireSession(message) {
    onSessionExpired?.();
    return new ApiError('session_expired', message, 401);
  }

  async function fetchToken() {
    const url = '/auth/refresh';
    const { refreshToken, companyId } = credentials;
    const response = await sendRequest({ method: 'post', url, data: { refreshToken, companyId } });
    const isRefusedByApi = isRejection({ statusCode: response.status }) && response.data?.code !== undefined;
    if (response.status === 401 || isRefusedByApi) {
      throw expireSession(`url=${url} answered status=${response.status}`);
    }
    const body = readResponseBody(response, url);
    if (typeof body?.token !== 'string') {
      throw new ApiError('network_error', `url=${url} answered a body without a token`);
    }
    token = body.token;
    await onTokenRefreshed?.(token);
  }

  /** Resolves to a token newer than staleToken. Concurrent callers share one request. */
  async function renewToken(staleToken = token) {
    if (staleToken === token) {
      pendingRefresh ??= fetchToken().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return token;
  }

  async function request(config) {
    const sentToken = token;
    let response = await sendRequest(config, sentToken);
    if (response.status === 401 && credentials) {
      response = await sendRequest(config, await renewToken(sentToken));
      if (response.status === 401) {
        throw expireSession(`url=${config.url} answered status=401 to a refreshed token`);
      }
    }
    return readResponseBody(response, config.url);
  }

  return { request, renewToken, getToken: () => token, getUrl: (path) => http.getUri({ url: path }) };
}
