import { readFileSync } from 'node:fs';
import path from 'node:path';

import texts from '@i18n/locales/en/imports.json';
import { buildLayer } from '@tests/support/importFactories';

import { buildFieldSources } from './fieldColumns';

const ERRORS_SOURCE = readFileSync(path.join(__dirname, '../../../server/windrow/imports/errors.py'), 'utf8');

function listServerCodes(enumName) {
  const enumSource = ERRORS_SOURCE.split('\nclass ').find((source) => source.startsWith(enumName));
  return enumSource.match(/(?<= = ")\w+/g);
}

test.each(listServerCodes('ImportErrorCode'))('the file error %s has a text', (code) => {
  expect({ ...texts.errors, ...texts.fields.errors }).toHaveProperty(code);
});

test.each(listServerCodes('BoundaryErrorCode'))('the boundary error %s has a text', (code) => {
  const layers = [buildLayer([{ error: { code } }])];

  const [{ rows }] = buildFieldSources(layers, { customersById: new Map(), layerNameHeader: 'Layer name' });

  expect(texts.notices).toHaveProperty(rows[0].errorCode);
});
