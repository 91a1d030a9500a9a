import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { confirmQuestion } from '@tests/support/confirmQuestion';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { renderEntry, restartAndReopenEntry } from '@tests/support/recordingSteps';
import { pressLabel, pressText } from '@tests/support/userEvents';

const PICKED_URI = 'file:///cache/picked.jpg';

afterEach(() => File.downloadFileAsync.mockRestore?.());

async function takePhoto() {
  phone.pickedPhotoUris = [PICKED_URI];
  await pressText('Camera');
  await screen.findByTestId('photo');
}

test('a photo taken offline is shown from the device after a restart', async () => {
  const app = await renderEntry();
  await setAirplaneMode(true);
  await takePhoto();

  await restartAndReopenEntry(app);

  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
});

test('a photo taken offline is uploaded on reconnecting', async () => {
  const { server } = await renderEntry();
  await setAirplaneMode(true);
  await takePhoto();

  await setAirplaneMode(false);

  await waitFor(() => expect(server.listMediaIds()).toHaveLength(1));
});

test('a photo is attached although Android restarted the app behind the camera', async () => {
  const app = await renderEntry();
  await pressText('Camera');
  phone.pendingPhotoUris = [PICKED_URI];

  await app.restart();

  await waitFor(() => expect(app.getServerEntry().photoIds).toHaveLength(1));
});

test('a denied camera permission names the way forward', async () => {
  await renderEntry();
  phone.cameraPermission = 'denied';

  await pressText('Camera');

  expect(await screen.findByText(/Allow Windrow to use the camera/)).toBeOnTheScreen();
});

test('a photo that its author has not uploaded yet says so', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status=404'));

  await renderEntry({ photoIds: ['missing-photo'] });

  expect(await screen.findByText('Not here yet')).toBeOnTheScreen();
});

test('a photo is removed from its full view', async () => {
  const { getServerEntry } = await renderEntry({ photoIds: ['stored-photo'] });
  await pressLabel('Photo 1 of 1');

  await pressLabel('Remove photo');
  await confirmQuestion();

  await waitFor(() => expect(getServerEntry().photoIds).toEqual([]));
});

test('an accepted entry takes no photo', async () => {
  await renderEntry({ status: 'accepted' });

  expect(screen.queryByText('Camera')).toBeNull();
});
