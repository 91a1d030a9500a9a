import { calculateStoredPhotoSize } from './photoFiles';

test('limits the width of a landscape photo', () => {
  expect(calculateStoredPhotoSize({ width: 4000, height: 3000 })).toEqual({ width: 1600, height: 1200 });
});

test('limits the height of a portrait photo', () => {
  expect(calculateStoredPhotoSize({ width: 3000, height: 4000 })).toEqual({ width: 1200, height: 1600 });
});

test('does not enlarge a small photo', () => {
  expect(calculateStoredPhotoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});
