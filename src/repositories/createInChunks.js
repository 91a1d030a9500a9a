const CHUNK_SIZE = 250;

/**
 * Passes attributesList to createRecords in chunks, one write each, and resolves to the ids of all records.
 * onProgress receives the running total. If a write fails, the earlier chunks stay saved.
 */
export async function createInChunks(attributesList, createRecords, onProgress) {
  const recordIds = [];
  for (let startIndex = 0; startIndex < attributesList.length; startIndex += CHUNK_SIZE) {
    recordIds.push(...(await createRecords(attributesList.slice(startIndex, startIndex + CHUNK_SIZE))));
    onProgress(recordIds.length);
  }
  return recordIds;
}
