import { AppError } from '../AppError';

// The server enforces the same size and extensions. Checking them here spares the upload.
const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const EXTENSIONS_BY_KIND = {
  customers: ['xlsx', 'xlsm', 'csv', 'tsv', 'txt'],
  fields: ['zip', 'gpkg', 'geojson', 'json', 'kml', 'kmz'],
};

/** Extensions that are refused with their own advice, by error code. */
const KNOWN_EXTENSIONS = {
  incomplete_shapefile: ['shp', 'shx', 'dbf', 'prj', 'cpg'],
  unsupported_spreadsheet: ['xls', 'xlsb', 'ods', 'numbers'],
  customer_file: EXTENSIONS_BY_KIND.customers,
  field_file: ['gpkg', 'geojson', 'kml', 'kmz'],
};

/** Throws an AppError unless the picked document has the size and an extension that kind allows. */
export function checkImportFile(kind, { fileName, byteCount }) {
  const extension = fileName.split('.').at(-1).toLowerCase();
  if (!EXTENSIONS_BY_KIND[kind].includes(extension)) {
    const code = Object.keys(KNOWN_EXTENSIONS).find((key) => KNOWN_EXTENSIONS[key].includes(extension));
    throw new AppError(code ?? 'unsupported_format', `kind=${kind} does not allow extension=${extension}`);
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('payload_too_large', `byteCount=${byteCount} exceeds ${MAX_FILE_BYTES}`);
  }
}
