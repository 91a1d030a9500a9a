import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { confirmDateTimePicker } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { owner, worker } from '@tests/support/recordingWorkspace';
import { navigateTo, renderApp } from '@tests/support/renderApp';
import {
  buildAcceptedEntry,
  buildStaffLine,
  buildReviewWorkspace,
  buildSubmittedEntry,
} from '@tests/support/reviewWorkspace';
import { pressLabel, pressText } from '@tests/support/userEvents';

const acceptedEntry = buildAcceptedEntry({ timeLines: [buildStaffLine('08:00', '09:30')] });

async function openReports({ membership = owner, phoneState, ...overrides } = {}) {
  const records = buildReviewWorkspace({ orderStatus: 'done', workEntries: [acceptedEntry], ...overrides });
  await renderApp({ records, membership, phoneState });
  await navigateTo('Reports');
}

describe('Mark invoiced', () => {
  test('removes a finished order from the report', async () => {
    await openReports();

    await pressText('Mark invoiced');
    await pressText('Mark €100.00 invoiced');

    expect(await screen.findByText('Nothing to invoice')).toBeOnTheScreen();
  });

  test('does not preselect an order in progress', async () => {
    await openReports({ orderStatus: 'in_progress' });

    await pressText('Mark invoiced');

    expect(await screen.findByRole('checkbox')).not.toBeChecked();
  });

  test('warns when an order in progress is selected', async () => {
    await openReports({ orderStatus: 'in_progress' });
    await pressText('Mark invoiced');

    await fireEventAsync.press(await screen.findByRole('checkbox'));

    expect(screen.getByText(/That work will need a new order/)).toBeOnTheScreen();
  });

  test('locks an order with a submitted entry', async () => {
    await openReports({ workEntries: [acceptedEntry, buildSubmittedEntry()] });

    await pressText('Mark invoiced');

    expect(await screen.findByRole('checkbox')).toBeDisabled();
  });
});

test('says when the chosen dates hide unbilled work', async () => {
  await openReports();
  await pressText('All time');
  await pressLabel(/^From:/);
  await confirmDateTimePicker(new Date(2026, 7, 1));
  await pressLabel(/^To:/);
  await confirmDateTimePicker(new Date(2026, 7, 31));

  await pressText('Show these dates');

  expect(await screen.findByText(/1 order outside this period/)).toBeOnTheScreen();
});

test("expands a person's hours into days", async () => {
  await openReports();
  await pressText('Staff hours');
  await pressText('This month');
  await pressText('All time');

  await pressText('Driver 1');

  expect(await screen.findByText(/14 Jul 2026/)).toBeOnTheScreen();
});

test('shows the margin per task', async () => {
  await openReports();
  await pressText('Tasks');
  await pressText('This season');

  await pressText('All time');

  expect(await screen.findByText('70 % · +€70.00')).toBeOnTheScreen();
});

test("shares the CSV with the separators of the phone's locale", async () => {
  await openReports({ phoneState: { languageTag: 'de-DE' } });
  await screen.findByText('Hof Birkenweg');

  await pressText('CSV exportieren');

  await waitFor(() =>
    expect(phone.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', text: expect.stringContaining(';Mowing;2;ha;50;100,00') },
    ]),
  );
});

test('is closed to a worker', async () => {
  await openReports({ membership: worker });

  expect(await screen.findByText('Only for the office')).toBeOnTheScreen();
});
