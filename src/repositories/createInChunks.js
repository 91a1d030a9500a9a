const CHUNK_SIZE = 250;

/**
 * Passes attributesList to createRecords in chunks, one write each, and reports the running total after each. If a
 * write fails, the earlier chunks stay saved.
 */
export async function createInChunks(attributesList, createRecords, onProgress) {
  for (let startIndex = 0; startIndex < attributesList.length; startIndex += CHUNK_SIZE) {
    const chunk = attributesList.slice(startIndex, startIndex + CHUNK_SIZE);
    await createRecords(chunk);
    onProgress(startIndex + chunk.length);
  }
}
