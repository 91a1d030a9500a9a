import { screen } from '@testing-library/react-native';

import { navigateTo, renderApp } from './renderApp';
import { pressText } from './userEvents';

const FILE_NAMES_BY_KIND = { customers: 'customers.xlsx', fields: 'fields.zip' };

/** Opens the Import screen. The document picker returns a file of kind, and the server answers it with `response`. */
export async function renderImportScreen(kind, { response, fileName = FILE_NAMES_BY_KIND[kind], ...appOptions } = {}) {
  const app = await renderApp({ phoneState: { pickedDocument: { fileName, text: 'content' } }, ...appOptions });
  app.server.stubRoute(`POST /imports/${kind}`, () => response);
  await navigateTo('Import', { kind });
  return app;
}

/** Opens the preview of a file that the server parses into `body`. */
export async function renderImportPreview(kind, body, records) {
  const app = await renderImportScreen(kind, { response: { status: 200, body }, records });
  await pressText('Choose file');
  await screen.findByLabelText('Choose another file');
  return app;
}
