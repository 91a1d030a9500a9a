/** Allows a file of 20 MB to upload at about 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Sends a file to the server, which parses it and stores nothing.
 *
 * @param {'customers' | 'fields'} kind
 * @returns {Promise<import('./schema').components['schemas']['CustomerImportResponse' | 'FieldImportResponse']>}
 */
export function parseImportFile(apiClient, kind, uploadPart, signal) {
  const data = new FormData();
  data.append('file', uploadPart);
  return apiClient.request({
    method: 'post',
    url: `/imports/${kind}`,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
}
