import { screen } from '@testing-library/react-native';

import { buildCompany } from '@tests/support/factories';
import { getGoogleMap } from '@tests/support/mapDriver';
import { renderLoadedMap } from '@tests/support/mapWorkspace';
import { phone } from '@tests/support/phone/phoneState';
import { pressText } from '@tests/support/userEvents';

beforeEach(() =>
  renderLoadedMap({
    records: { companies: [buildCompany({ homeLat: 52.25, homeLng: 10.5 })] },
    phoneState: { locationPermission: 'denied' },
  }),
);

test('the map is centered on the home point', () => {
  expect(getGoogleMap().props.initialRegion).toMatchObject({
    latitude: expect.closeTo(52.25, 6),
    longitude: expect.closeTo(10.5, 6),
  });
});

test('the radius filter is disabled', () => {
  expect(screen.getByText('Radius off')).toBeDisabled();
});

test('a prompt explains why and leads to the settings', async () => {
  expect(await screen.findByText('Distances and the radius need your location.')).toBeOnTheScreen();

  await pressText('Turn on location');

  expect(phone.openedUrls).toEqual(['app-settings:']);
});
