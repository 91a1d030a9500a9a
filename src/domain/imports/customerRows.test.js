import { buildCustomer } from '@tests/support/factories';
import { buildSheet } from '@tests/support/importFactories';

import { indexById } from '../collections';
import { buildCustomerSources } from './customerColumns';
import { buildCustomerRows } from './customerRows';

function buildRows(lines, customers = []) {
  return buildCustomerRows(buildCustomerSources([buildSheet(lines)]), indexById(customers));
}

function listStatuses(lines, customers) {
  return buildRows(lines, customers).map((row) => row.status);
}

describe('attributes', () => {
  test.each([
    ['keeps a leading zero', 'Name;Ort;PLZ', 'Hof;Dresden;01067', { postcode: '01067' }],
    ['removes a thousands separator', 'Name;Ort;PLZ', 'Hof;Peine;31.224', { postcode: '31224' }],
    ['keeps a Swedish postcode', 'Name;Ort;PLZ', 'Gård;Lund;222 21', { postcode: '222 21' }],
    ['joins first and last name', 'Name;Vorname;Ort', 'Müller;Hans;Oberau', { name: 'Hans Müller', contactName: '' }],
    [
      'makes the person the contact of a business',
      'Firma;Vorname;Nachname;Ort',
      'Müller GbR;Hans;Müller;Oberau',
      { name: 'Müller GbR', contactName: 'Hans Müller' },
    ],
    ['uses the person without a business', 'Firma;Name;Ort', ';Hans Müller;Oberau', { name: 'Hans Müller' }],
    ['joins street and house number', 'Name;Ort;Straße;Hausnr.', 'Hof;Oberau;Weg;4a', { street: 'Weg 4a' }],
    ['splits postcode and town', 'Name;PLZ/Ort', 'Hof;01067 Dresden', { postcode: '01067', town: 'Dresden' }],
    ['uses the mobile without a phone', 'Name;Ort;Telefon;Handy', 'Hof;Oberau;;0171 1', { phone: '0171 1' }],
    ['puts a line break on one line', 'Name;Ort', 'Hof\r\nBirkenweg;Oberau', { name: 'Hof Birkenweg' }],
    ['composes decomposed umlauts', 'Name;Ort', 'Mu\u0308ller;Oberau', { name: 'Müller' }],
    ['reads placeholders as empty', 'Name;Ort;Telefon;Mail', 'Hof;Oberau;-;n/a', { phone: '', email: '' }],
  ])('%s', (_, headerLine, line, expectedAttributes) => {
    expect(buildRows([headerLine, line])).toMatchObject([{ attributes: expectedAttributes, notice: null }]);
  });
});

describe('problems', () => {
  test.each([
    ['missingTown', 'Total;;412'],
    ['missingName', ';Oberau'],
    ['longName', `${'n'.repeat(201)};Oberau`],
    ['longTown', `Hof;${'t'.repeat(201)}`],
  ])('refuses a row with %s', (code, line) => {
    expect(buildRows(['Name;Town;Hectares', line])).toMatchObject([{ status: 'invalid', notice: { code } }]);
  });

  test('leaves out an invalid email address and names it', () => {
    expect(buildRows(['Name;Town;Email', 'Hof;Oberau;hof at example'])).toMatchObject([
      { status: 'ready', attributes: { email: '' }, notice: { parameters: { values: 'hof at example' } } },
    ]);
  });

  test('warns of a row with more cells than the header', () => {
    expect(buildRows(['Name;Town', 'Miller;John;Oberau'])[0].notice.code).toBe('extraCell');
  });

  test('warns of a four-digit postcode among five-digit ones', () => {
    expect(buildRows(['Name;Ort;PLZ', 'Hof;Dresden;1067', 'Gut;Peine;31224'])[0].notice.code).toBe('shortPostcode');
  });

  test('does not warn if every postcode has four digits', () => {
    expect(buildRows(['Name;Ort;PLZ', 'Møllegård;Tønder;6270'])[0].notice).toBeNull();
  });
});

describe('duplicates', () => {
  test('marks a repeat within the file and names the first row', () => {
    expect(buildRows(['Name;Ort', 'Müller GbR;Oberau', 'MUELLER G.b.R.;oberau'])[1]).toMatchObject({
      status: 'duplicate',
      notice: { code: 'inSameSource', parameters: { rowNumber: 2 } },
    });
  });

  test('marks a repeat in another sheet', () => {
    const sheets = ['North', 'South'].map((name) => buildSheet(['Name;Ort', 'Hof;Oberau'], name));

    expect(buildCustomerRows(buildCustomerSources(sheets), new Map())[1].notice).toMatchObject({
      code: 'inOtherSource',
      parameters: { sourceName: 'North' },
    });
  });

  test.each([
    ['another town', 'Müller;Talstadt;Hauptstraße 4', 'ready'],
    ['another street', 'Müller;Oberau;Hauptstraße 41', 'ready'],
    ['an abbreviated street', 'Müller;Oberau;Hauptstr. 4', 'duplicate'],
    ['no street', 'Müller;Oberau', 'duplicate'],
  ])('compares a namesake with %s to the workspace', (_, line, expectedStatus) => {
    const customer = buildCustomer({ name: 'Müller', town: 'Oberau', street: 'Hauptstraße 4' });

    expect(listStatuses(['Name;Ort;Straße', line], [customer])).toEqual([expectedStatus]);
  });

  test('says when the existing customer is archived', () => {
    const customer = buildCustomer({ name: 'Hof', town: 'Oberau', archived: true });

    expect(buildRows(['Name;Ort', 'Hof;Oberau'], [customer])[0].notice.code).toBe('archived');
  });

  test('a second import of a file has no ready row', () => {
    const lines = ['Name;Ort;Straße', 'Hof;Oberau', 'Hof;Oberau;Weg 1', 'Gut;Oberau;Weg 1', 'Gut;Oberau;Weg 2'];
    const readyRows = buildRows(lines).filter((row) => row.status === 'ready');
    const customers = readyRows.map((row) => buildCustomer(row.attributes));

    expect(listStatuses(lines, customers)).toEqual(Array(4).fill('duplicate'));
  });
});
