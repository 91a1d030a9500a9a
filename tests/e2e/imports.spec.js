import { expect, test } from '@tests/support/browser/fixtures';
import { chooseImportFile, openImport, selectImportKind } from '@tests/support/browser/importActions';
import { buildMembership } from '@tests/support/factories';
import { buildGeoJsonText, buildSquareBoundary } from '@tests/support/importFactories';

const CUSTOMER_LINES = ['Kunden, Stand 2026', '', 'KUNDE;PLZ;ORT', 'Ölmühle Weiher;01067;Dresden', ';;', 'Summe;1;'];
const CUSTOMER_FILE = Buffer.from(CUSTOMER_LINES.join('\r\n'), 'latin1');
const FIELD_FILE = buildGeoJsonText([
  { Schlag: 'Große Wiese', Betrieb: 'Oelmuehle Weiher', boundary: buildSquareBoundary() },
]);

test('a customer and a field that the office imports reach the phone of a worker', async ({
  openDevice,
  seedCompany,
  t,
}) => {
  const company = await seedCompany({ memberships: [buildMembership(), buildMembership({ role: 'worker' })] });
  const office = await openDevice({ session: company.owner, client: 'office' });

  await openImport(office, t, 'customers');
  await chooseImportFile(office, t, 'kunden.csv', CUSTOMER_FILE);
  await office.page.getByRole('button', { name: 'Import 1 customer' }).click();
  await office.page.getByRole('button', { name: 'Import another file' }).click();
  await selectImportKind(office, t, 'fields');
  await chooseImportFile(office, t, 'schlaege.geojson', FIELD_FILE);
  await office.page.getByRole('button', { name: 'Import 1 field' }).click();

  const phone = await openDevice({ session: company.worker });
  await phone.openTab('customers');
  await phone.page.getByRole('button', { name: /Ölmühle Weiher.*Dresden/ }).click();

  await expect(phone.page.getByText('01067 Dresden').first()).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Große Wiese.*1\.00\sha/ })).toBeVisible();
});
