import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PULL_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const PUSH_BASE_TIMEOUT_MS = 25_000;

/** About the upload speed of an EDGE connection. */
const MIN_BYTES_PER_MS = 8;

function checkBodyShape(isExpectedShape, url) {
  if (!isExpectedShape) {
    throw new ApiError('network_error', `url=${url} answered a body of an unexpected shape`);
  }
}

/** @returns {Promise<Schemas['PullResponse']>} */
export async function pullPage(apiClient, cursor, signal) {
  const url = '/sync/pull';
  const page = await apiClient.request({ url, params: { since: cursor }, timeout: PULL_TIMEOUT_MS, signal });
  checkBodyShape(typeof page?.cursor === 'string' && Boolean(page.changes), url);
  return page;
}

/** @returns {Promise<Schemas['PushResult'][]>} One result per item, in the order of syncItems. */
export async function pushItems(apiClient, syncItems, signal) {
  const url = '/sync/push';
  const items = syncItems.map(({ id, table, recordId, op, payload, baseVersion }) => ({
    id,
    table,
    recordId,
    op,
    payload,
    baseVersion,
  }));
  const timeout = PUSH_BASE_TIMEOUT_MS + Math.round(JSON.stringify(items).length / MIN_BYTES_PER_MS);
  const body = await apiClient.request({ method: 'post', url, data: { items }, timeout, signal });
  const hasEveryResult = items.every(({ id }, index) => body?.results?.[index]?.id === id);
  checkBodyShape(hasEveryResult, url);
  return body.results;
}

export async function uploadMedia(apiClient, { photoId, uploadPart }, signal) {
  const url = '/media';
  const data = new FormData();
  data.append('id', photoId);
  data.append('file', uploadPart);
  const body = await apiClient.request({ method: 'post', url, data, timeout: UPLOAD_TIMEOUT_MS, signal });
  checkBodyShape(body?.id === photoId, url);
}

export function getMediaUrl(apiClient, photoId) {
  return apiClient.getUrl(`/media/${photoId}`);
}

export function getEventsUrl(apiClient) {
  return apiClient.getUrl('/sync/events').replace(/^http/, 'ws');
}
