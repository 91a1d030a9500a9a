import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';
import { REPOSITORY_ROOT } from '@tests/support/browser/sharedConfig';
import { buildRecordingWorkspace } from '@tests/support/recordingWorkspace';

const BUILD_TIMEOUT_MS = 900_000;

test.use({ apiEnvironment: { OFFICE_DIRECTORY: path.join(REPOSITORY_ROOT, 'office/dist') } });

test.beforeAll(() => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  execSync('npm run build:office', { cwd: REPOSITORY_ROOT, stdio: 'pipe', timeout: BUILD_TIMEOUT_MS });
});

async function downloadCsvRows(office) {
  const downloadEvent = office.page.waitForEvent('download');
  await pressButton(office, 'Export CSV');
  const download = await downloadEvent;
  return Papa.parse(readFileSync(await download.path(), 'utf8'), { header: true }).data;
}

test('the built office client is served with a content security policy', async ({ apiServer, request }) => {
  const response = await request.get(apiServer.apiUrl);

  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");
});

// Chromium logs a violation of the policy as an error, which fails the test.
test("the built office client receives, accepts and exports a phone's entry", async ({ openDevice, seedCompany }) => {
  const { owner, worker } = await seedCompany(buildRecordingWorkspace());
  const office = await openDevice({ session: owner, client: 'office', pageUrl: owner.apiUrl });
  const phone = await openDevice({ session: worker });
  await office.openTab('review');

  await test.step('the worker submits 84 bales and 20 l of diesel', async () => {
    await phone.openTab('record');
    await pressButton(phone, 'New record');
    await pressButton(phone, 'Enter by hand');
    await phone.page.getByRole('textbox', { name: 'Quantity of Hay bales' }).fill('84');
    await phone.page.getByRole('textbox', { name: 'Quantity of Diesel' }).fill('20');
    await pressButton(phone, 'Submit');
  });

  await test.step('the entry appears in the open inbox, and the owner accepts it', async () => {
    await pressButton(office, 'Hof Birkenweg', '€707.00');
    await office.page.getByRole('button', { name: 'Accept', exact: true }).click();
  });

  await test.step('the billing export has both amounts', async () => {
    await office.openTab('reports');
    expect(await downloadCsvRows(office)).toMatchObject([
      { Customer: 'Hof Birkenweg', Item: 'Baling', Quantity: '84', 'Net amount (EUR)': '672.00' },
      { Customer: 'Hof Birkenweg', Item: 'Diesel', Quantity: '20', 'Net amount (EUR)': '35.00' },
    ]);
  });
});
