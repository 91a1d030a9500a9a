import { createInChunks } from './createInChunks';

const attributesList = Array.from({ length: 600 }, (_, index) => ({ name: `Customer ${index}` }));

test('passes every item once, in order', async () => {
  const createRecords = jest.fn();

  await createInChunks(attributesList, createRecords, jest.fn());

  expect(createRecords.mock.calls.flat(2)).toEqual(attributesList);
});

test('reports the saved count after each chunk', async () => {
  const onProgress = jest.fn();

  await createInChunks(attributesList, jest.fn(), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([250, 500, 600]);
});

test('stops at a failed chunk without counting it', async () => {
  const createRecords = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('storage is full'));
  const onProgress = jest.fn();

  await expect(createInChunks(attributesList, createRecords, onProgress)).rejects.toThrow('storage is full');

  expect(onProgress.mock.calls.flat()).toEqual([250]);
});
