import { phone } from '@tests/support/phone/phoneState';

import { phoneSharing } from './phoneSharing';

const CSV_FILE = { fileName: 'hours.csv', mimeType: 'text/csv', text: '\uFEFFName;Stunden\r\nMüller;8' };

test('shares a file with its name, type and text', async () => {
  await phoneSharing.shareFile(CSV_FILE);

  expect(phone.sharedFiles).toEqual([CSV_FILE]);
});

test('replaces an earlier file of the same name', async () => {
  await phoneSharing.shareFile(CSV_FILE);
  await phoneSharing.shareFile({ ...CSV_FILE, text: 'Name' });

  expect(phone.sharedFiles[1].text).toBe('Name');
});

test('shares text as a message', async () => {
  await phoneSharing.shareText('Mowing, 4 ha');

  expect(phone.sharedTexts).toEqual(['Mowing, 4 ha']);
});
