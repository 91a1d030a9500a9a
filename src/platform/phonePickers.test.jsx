import { phone } from '@tests/support/phone/phoneState';

import { phonePhotoPicker, pickPhoneDocument } from './phonePickers';

test('takePhoto resolves to the URI of the photo', async () => {
  phone.pickedPhotoUris = ['file:///1.jpg'];

  expect(await phonePhotoPicker.takePhoto()).toEqual(['file:///1.jpg']);
});

test('takePhoto rejects with camera_denied without the permission', async () => {
  phone.cameraPermission = 'denied';

  await expect(phonePhotoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('pickPhotos resolves to no URI if the user cancels', async () => {
  expect(await phonePhotoPicker.pickPhotos()).toEqual([]);
});

test('getPendingPhotos resolves to the result that outlived its activity', async () => {
  phone.pendingPhotoUris = ['file:///1.jpg'];

  expect(await phonePhotoPicker.getPendingPhotos()).toEqual(['file:///1.jpg']);
});

test('getPendingPhotos resolves to no URI without a pending result', async () => {
  expect(await phonePhotoPicker.getPendingPhotos()).toEqual([]);
});

test('pickPhoneDocument resolves to the name and size of the file', async () => {
  phone.pickedDocument = { fileName: 'customers.csv', text: 'Name;Town' };

  expect(await pickPhoneDocument()).toMatchObject({ fileName: 'customers.csv', byteCount: 9 });
});

test('pickPhoneDocument gives a file of unknown MIME type a generic one', async () => {
  phone.pickedDocument = { fileName: 'fields.gpkg', text: 'SQLite format 3' };

  const { uploadPart } = await pickPhoneDocument();

  expect(uploadPart.type).toBe('application/octet-stream');
});

test('pickPhoneDocument resolves to null if the user cancels', async () => {
  expect(await pickPhoneDocument()).toBeNull();
});
