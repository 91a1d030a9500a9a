import { buildSheet } from '@tests/support/importFactories';

import { buildCustomerSources, listMissingRoles } from './customerColumns';
import { listColumns } from './importRows';

function buildSource(lines) {
  return buildCustomerSources([buildSheet(lines)])[0];
}

function getHeadersByRole(lines) {
  const { headers, columns } = buildSource(lines);
  return Object.fromEntries(Object.entries(columns).map(([role, index]) => [role, headers[index]]));
}

function listRowNumbers(lines) {
  return buildSource(lines).rows.map((row) => row.rowNumber);
}

describe('column matching', () => {
  test.each([
    'Customer;Contact person;Phone;Email;Address;ZIP code;City',
    'Kunde;Ansprechpartner;Tel.;E-Mail-Adresse;Straße;PLZ;Ort',
    'FIRMA;KONTAKT;TELEFON;E-MAIL;STRASSE;POSTLEITZAHL;WOHNORT',
    'customer_name;contactName;phone_number;e-mail;street;post code;town',
    'Name *;Contact (main);Contact phone;Contact email;Billing street;Billing ZIP;Town/City',
    'Name des Betriebs;Ansprechpartner/in;Telefon (privat);Mail 1;Straße und Hausnummer;PLZ:;Ort / Ortsteil',
  ])('matches every header of %s', (line) => {
    const [name, contactName, phone, email, street, postcode, town] = line.split(';');

    expect(getHeadersByRole([line])).toEqual({ name, contactName, phone, email, street, postcode, town });
  });

  test('prefers a whole header to a word of an earlier header', () => {
    expect(getHeadersByRole(['Customer since;Name']).name).toBe('Name');
  });

  test('does not take a column of customer numbers for the name', () => {
    expect(getHeadersByRole(['Kunde;Name;Ort', 'K-1001;Hof Birkenweg;Talstadt']).name).toBe('Name');
  });

  test('reads "Name" beside "Vorname" as the last name', () => {
    expect(getHeadersByRole(['Name;Vorname'])).toEqual({ lastName: 'Name', firstName: 'Vorname' });
  });

  test('reads only the "Nr." after the street as the house number', () => {
    expect(buildSource(['Nr.;Name;Straße;Nr.']).columns.houseNumber).toBe(3);
  });
});

describe('header detection', () => {
  test('skips a title and empty rows, and keeps the row numbers', () => {
    expect(listRowNumbers(['Customer list 2026', '', 'Name;Town', '', 'Hof Birkenweg;Talstadt'])).toEqual([5]);
  });

  test('skips a title that names a role', () => {
    expect(listRowNumbers(['Firma:;Lohnunternehmen Nord', 'Name;Ort', 'Hof Birkenweg;Talstadt'])).toEqual([3]);
  });

  test('skips a repeated header', () => {
    expect(listRowNumbers(['Name;Town', 'Hof Birkenweg;Talstadt', 'Name;Town', 'Gut Erlenbach;Oberau'])).toEqual([
      2, 4,
    ]);
  });

  test('keeps the first row of a sheet without a header', () => {
    expect(listRowNumbers(['Oak Farm;Mill Street;Market Town'])).toEqual([1]);
  });
});

describe('sheet selection', () => {
  function listSelectedNames(sheets) {
    return buildCustomerSources(sheets)
      .filter((source) => source.isSelected)
      .map((source) => source.name);
  }

  test('selects the sheets with a name and a town column', () => {
    const sheets = [buildSheet(['Name;Price'], 'Prices'), buildSheet(['Name;Ort'], 'North')];

    expect(listSelectedNames(sheets)).toEqual(['North']);
  });

  test('selects the first sheet if none has both', () => {
    expect(listSelectedNames([buildSheet(['Navn;By'], 'First'), buildSheet(['Pris'], 'Second')])).toEqual(['First']);
  });
});

test('listMissingRoles accepts a last name in place of the name', () => {
  expect(listMissingRoles(buildSource(['Surname;Phone']).columns)).toEqual(['town']);
});

test('listColumns gives each used column its first value as an example', () => {
  expect(listColumns(buildSource(['Name;;Town', 'Hof', 'Gut;;Oberau;note']))).toEqual([
    { index: 0, header: 'Name', example: 'Hof' },
    { index: 2, header: 'Town', example: 'Oberau' },
    { index: 3, header: '', example: 'note' },
  ]);
});
