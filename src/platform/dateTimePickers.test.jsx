import { renderAsync, screen } from '@testing-library/react-native';

import { AppearanceProvider } from '@components/providers/AppearanceProvider';
import { FormattersProvider } from '@components/providers/FormattersProvider';
import { PlatformContext } from '@context/PlatformContext';
import { confirmDateTimePicker, dismissDateTimePicker } from '@tests/support/phone/phoneControls';

import { phonePlatform } from './phonePlatform';

const { DateTimePicker } = phonePlatform;
const INITIAL_VALUE = new Date('2026-07-14T08:00:00+02:00');
const SELECTED_VALUE = new Date('2026-07-15T10:17:00+02:00');

function Providers({ children }) {
  return (
    <PlatformContext value={phonePlatform}>
      <AppearanceProvider>
        <FormattersProvider currency="EUR" today="2026-07-14">
          {children}
        </FormattersProvider>
      </AppearanceProvider>
    </PlatformContext>
  );
}

async function renderPicker(mode) {
  const props = { mode, title: 'Start', value: INITIAL_VALUE, onConfirm: jest.fn(), onDismiss: jest.fn() };
  await renderAsync(<DateTimePicker {...props} />, { wrapper: Providers });
  return props;
}

test.each(['date', 'time'])('mode=%s calls onConfirm once with the selected value', async (mode) => {
  const { onConfirm } = await renderPicker(mode);

  await confirmDateTimePicker(SELECTED_VALUE);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('calls onDismiss when the user cancels', async () => {
  const { onDismiss } = await renderPicker('time');

  await dismissDateTimePicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('calls the onConfirm of the latest render', async () => {
  const props = await renderPicker('time');
  const latestOnConfirm = jest.fn();
  await screen.rerenderAsync(<DateTimePicker {...props} onConfirm={latestOnConfirm} />);

  await confirmDateTimePicker(SELECTED_VALUE);

  expect(latestOnConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});
