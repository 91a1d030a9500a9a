import { screen, within } from '@testing-library/react-native';

import { getPolygonAppearance, tapField } from '@tests/support/mapDriver';
import { customer, longMeadow, millField, renderLoadedMap } from '@tests/support/mapWorkspace';
import { pressText } from '@tests/support/userEvents';

test('only the field that the device stands in is highlighted', async () => {
  await renderLoadedMap();

  expect([longMeadow, millField].map(getPolygonAppearance)).toEqual(['current', 'idle']);
});

test("tapping the highlighted field opens its customer's card", async () => {
  await renderLoadedMap();
  await pressText('Nearby fields');
  expect(screen.queryByTestId('field-card')).toBeNull();

  await tapField(longMeadow);

  expect(within(screen.getByTestId('field-card')).getByText(customer.name)).toBeOnTheScreen();
});
