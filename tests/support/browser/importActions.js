/** Opens the Import screen from the More tab, for "customers" or "fields". */
export async function openImport(device, t, kind) {
  await device.openTab('more');
  await device.page.getByRole('button', { name: t('more:links.Import') }).click();
  await selectImportKind(device, t, kind);
}

export function selectImportKind({ page }, t, kind) {
  return page.getByRole('radio', { name: t(`imports:${kind}.label`) }).click();
}

/** @param {string | Buffer} content */
export async function chooseImportFile({ page }, t, fileName, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: t('imports:file.choose'), exact: true }).click(),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
