import { checkImportFile } from './importFiles';

const MEGABYTE = 1024 * 1024;

test.each([
  ['customers', 'Kunden.2026.XLSX'],
  ['fields', 'farm.kmz'],
])('accepts a %s file of 20 MB named %s', (kind, fileName) => {
  expect(() => checkImportFile(kind, { fileName, byteCount: 20 * MEGABYTE })).not.toThrow();
});

test.each([
  ['customers', 'invoice.pdf', 'unsupported_format'],
  ['customers', 'customers', 'unsupported_format'],
  ['customers', 'customers.xls', 'unsupported_spreadsheet'],
  ['customers', 'farm.kml', 'field_file'],
  ['fields', 'customers.csv', 'customer_file'],
  ['fields', 'fields.shp', 'incomplete_shapefile'],
])('refuses a %s file named %s with code %s', (kind, fileName, code) => {
  expect(() => checkImportFile(kind, { fileName, byteCount: 1 })).toThrow(expect.objectContaining({ code }));
});

test('refuses a file over 20 MB', () => {
  expect(() => checkImportFile('fields', { fileName: 'fields.zip', byteCount: 20 * MEGABYTE + 1 })).toThrow(
    expect.objectContaining({ code: 'payload_too_large' }),
  );
});
