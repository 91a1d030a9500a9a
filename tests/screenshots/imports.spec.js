import { SAMPLE_POSITION } from '@data/samplePosition';
import { generateSampleWorkspace } from '@data/sampleWorkspace';
import { indexById } from '@domain/collections';
import { findNearestFields } from '@domain/fieldIndex';
import { expect, test } from '@tests/support/browser/fixtures';
import { chooseImportFile, openImport } from '@tests/support/browser/importActions';
import { failNextWrite } from '@tests/support/browser/storageFaults';
import { buildPolygon, buildRing } from '@tests/support/fieldGeometry';
import { buildGeoJsonText, buildSquareBoundary } from '@tests/support/importFactories';

import { captureScreen } from './captureScreen';

const { companies, customers, fields } = generateSampleWorkspace({ now: new Date(), language: 'en' }).records;

const CUSTOMER_FILE = `Kundenliste 2026

Betrieb;Ansprechpartner;Straße;PLZ;Ort;Telefon;E-Mail
Hof Kastanienallee;Jan Albers;Kastanienallee 12;31224;Talstadt;0171 3920 051;albers@windrow.example
Landwirtschaftliche Erzeugergemeinschaft Oberes Wiesental eG;Petra Sommer;Am Anger 3;31228;Oberau;0171 3920 052;
Hof Birkenweg;;;;Talstadt;;
Ziegenhof Rothe;Lena Rothe;Bergweg 7;31226;Lindenau;0171 3920 053;rothe(at)windrow
Gut Sandkamp;Ole Brandt;Sandkamp 1;31230;Eichenfeld;0171 3920 054;
Summe;5;;;;;`;

const CROSSING_OFFSETS = [
  [0, 0],
  [100, 100],
  [100, 0],
  [0, 100],
];

function buildFieldFile(getCustomerName) {
  const nearestFields = findNearestFields(indexById(fields), SAMPLE_POSITION, { radiusMeters: 2_000, maxCount: 14 });
  const features = nearestFields.map(({ field }, index) => ({
    Schlag: field.name,
    Betrieb: getCustomerName(field, index),
    boundary: field.boundary,
  }));
  return buildGeoJsonText(
    features.toSpliced(2, 0, { Schlag: 'Old Orchard', boundary: buildPolygon(buildRing(CROSSING_OFFSETS)) }),
  );
}

/** Runs in the page. A transaction without listeners never resolves. */
function stallWritesAfterProgress() {
  IDBTransaction.prototype.addEventListener = function (...listenerArguments) {
    if (!document.querySelector('[aria-valuemax="900"]:not([aria-valuenow="0"])')) {
      EventTarget.prototype.addEventListener.apply(this, listenerArguments);
    }
  };
}

async function openImportScreen({ openDevice, seedCompany, t }, kind, client) {
  const company = await seedCompany({ companies, customers });
  const device = await openDevice({ session: company.owner, client });
  await openImport(device, t, kind);
  const findText = (key, count) =>
    device.page.getByText(t(key, { count, formattedCount: count }), { exact: true }).last();
  return {
    ...device,
    chooseFile: (fileName, content) => chooseImportFile(device, t, fileName, content),
    pressText: (key, count) => findText(key, count).click(),

    /** Waits for the text with key, then captures the state. */
    async captureState(stateName, key, { count, height } = {}) {
      await expect(findText(key, count)).toBeVisible();
      await captureScreen(
        device,
        'Import',
        client === 'office' ? `office-${stateName}` : stateName,
        client === 'office' ? {} : { height },
      );
    },
  };
}

for (const client of ['phone', 'office']) {
  test(`customer import on the ${client}`, async ({ openDevice, seedCompany, t }) => {
    const screen = await openImportScreen({ openDevice, seedCompany, t }, 'customers', client);
    await screen.captureState('customers-start', 'imports:customers.introTitle');
    await screen.chooseFile('Kunden 2026.csv', CUSTOMER_FILE);
    await screen.captureState('customers-preview', 'imports:columns.title', { height: 1200 });
    await screen.pressText('imports:columns.title');
    await screen.captureState('columns', 'imports:customers.roles.name');
    await screen.pressText('imports:customers.roles.name');
    await screen.captureState('column-picker', 'actions.cancel');
    await screen.pressText('actions.cancel');
    await screen.pressText('actions.done');
    await screen.pressText('imports:customers.submit', 4);
    await screen.captureState('result', 'imports:customers.saved', { count: 4 });
    await screen.pressText('imports:result.restart');
    await screen.chooseFile('Kunden 2026.csv', CUSTOMER_FILE);
    await screen.captureState('nothing-new', 'imports:preview.nothingNew');
  });

  test(`field import on the ${client}`, async ({ openDevice, seedCompany, t }) => {
    const screen = await openImportScreen({ openDevice, seedCompany, t }, 'fields', client);
    const customersById = indexById(customers);
    await screen.captureState('fields-start', 'imports:fields.introTitle');
    await screen.chooseFile(
      'Antrag 2026.geojson',
      buildFieldFile((field, index) => (index === 1 ? 'Albers GbR' : customersById.get(field.customerId).name)),
    );
    await screen.captureState('fields-preview', 'imports:columns.title', { height: 1200 });
  });
}

test('fields without a customer', async ({ openDevice, seedCompany, t }) => {
  const screen = await openImportScreen({ openDevice, seedCompany, t }, 'fields');
  await screen.chooseFile(
    'Antrag 2026.geojson',
    buildFieldFile(() => null),
  );
  await screen.captureState('fields-unassigned', 'imports:fields.chooseCustomer');
});

test('distant fields in several layers', async ({ openDevice, seedCompany, t }) => {
  const screen = await openImportScreen({ openDevice, seedCompany, t }, 'fields');
  const folders = ['Hof Birkenweg', 'Gut Erlenbach', 'Gebäude'].map((name, index) => {
    const coordinates = buildSquareBoundary(420_000 + index * 120).coordinates[0].join(' ');
    const ring = `<outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs>`;
    return `<Folder><name>${name}</name><Placemark><Polygon>${ring}</Polygon></Placemark></Folder>`;
  });
  await screen.chooseFile('Kunden.kml', `<kml>${folders.join('')}</kml>`);
  await screen.captureState('fields-distant', 'imports:fields.distantMessage');
  await screen.page.getByText(t('imports:fields.sources', { formattedCount: 3, formattedTotal: 3 })).click();
  await screen.captureState('layers', 'actions.done');
});

test('list without a header', async ({ openDevice, seedCompany, t }) => {
  const screen = await openImportScreen({ openDevice, seedCompany, t }, 'customers');
  await screen.chooseFile('export.csv', '1001;Hof Kastanienallee;Talstadt\n1002;Gut Sandkamp;Eichenfeld');
  await screen.captureState('missing-columns', 'imports:customers.missingColumnsTitle');
});

test('list without rows', async ({ openDevice, seedCompany, t }) => {
  const screen = await openImportScreen({ openDevice, seedCompany, t }, 'customers');
  await screen.chooseFile('export.csv', 'Name;Ort');
  await screen.captureState('empty', 'imports:preview.emptyTitle');
});

test('offline, refused and slow files', async ({ openDevice, seedCompany, t }) => {
  const screen = await openImportScreen({ openDevice, seedCompany, t }, 'fields');
  const projectedFile = buildGeoJsonText([{ boundary: buildPolygon(CROSSING_OFFSETS) }]);
  await screen.setAirplaneMode(true);
  await screen.captureState('offline', 'connection.offline');
  await screen.setAirplaneMode(false);
  await screen.chooseFile('Antrag 2026.geojson', projectedFile);
  await screen.captureState('refused', 'imports:errors.missing_projection');
  await screen.page.route('**/imports/fields', () => {});
  await screen.chooseFile('Antrag 2026.geojson', projectedFile);
  await screen.captureState('parsing', 'imports:parsing.title');
});

test('failed and stalled writes', async ({ openDevice, seedCompany, t }) => {
  const screen = await openImportScreen({ openDevice, seedCompany, t }, 'customers');
  const lines = Array.from({ length: 900 }, (_, index) => `Hof ${index + 1};Talstadt`);
  await screen.chooseFile('Kunden 2026.csv', ['Name;Ort', ...lines].join('\n'));
  await failNextWrite(screen);
  await screen.pressText('imports:customers.submit', 900);
  await screen.captureState('save-failed', 'errors:storage_write_failed');
  await screen.page.evaluate(stallWritesAfterProgress);
  await screen.pressText('imports:customers.submit', 900);
  await expect(screen.page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await screen.captureState('saving', 'imports:saving.message');
});

test('sample mode', async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await openImport(device, t, 'customers');
  await expect(device.page.getByText(t('connection.sample'))).toBeVisible();
  await captureScreen(device, 'Import', 'sample');
});
