import { createInChunks } from './createInChunks';

const attributesList = Array.from({ length: 600 }, (_, index) => ({ name: `Customer ${index}` }));

function listIds(chunk) {
  return chunk.map(({ name }) => `id of ${name}`);
}

test('creates every record once, in order', async () => {
  expect(await createInChunks(attributesList, listIds, jest.fn())).toEqual(listIds(attributesList));
});

test('reports the saved count after each chunk', async () => {
  const onProgress = jest.fn();

  await createInChunks(attributesList, listIds, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([250, 500, 600]);
});

test('stops at a failed chunk without counting it', async () => {
  const createRecords = jest.fn().mockImplementationOnce(listIds).mockRejectedValueOnce(new Error('storage is full'));
  const onProgress = jest.fn();

  await expect(createInChunks(attributesList, createRecords, onProgress)).rejects.toThrow('storage is full');

  expect(onProgress.mock.calls.flat()).toEqual([250]);
});
