import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@context/PlatformContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { buildCustomerSources } from '@domain/imports/customerColumns';
import { buildFieldSources } from '@domain/imports/fieldColumns';
import { checkImportFile, EXTENSIONS_BY_KIND } from '@domain/imports/importFiles';
import { parseImportFile } from '@services/api/importApi';

import { useAction } from './useAction';
import { useTable } from './useRecords';

/**
 * Picks a file and has the server parse it. `file` is null before that, `{ fileName }` during the request, and then
 * also has either `sources` or `error`.
 */
export function useImportFile(kind) {
  const { t } = useTranslation('imports');
  const { pickDocument } = usePlatform();
  const { apiClient } = useWorkspace();
  const customersById = useTable('customers');
  const runAction = useAction();
  const [file, setFile] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function fetchSources(pickedDocument, signal) {
    checkImportFile(kind, pickedDocument);
    const { sheets, layers } = await parseImportFile(apiClient, kind, pickedDocument.uploadPart, signal);
    return kind === 'customers'
      ? buildCustomerSources(sheets)
      : buildFieldSources(layers, { customersById, layerNameHeader: t('columns.layerName') });
  }

  async function loadFile(pickedDocument) {
    const { fileName } = pickedDocument;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setFile({ fileName });
    const outcome = await fetchSources(pickedDocument, signal).then(
      (sources) => ({ sources }),
      (error) => ({ error }),
    );
    if (!signal.aborted) {
      setFile({ fileName, ...outcome });
    }
  }

  function pickFile() {
    return runAction(async () => {
      const pickedDocument = await pickDocument(EXTENSIONS_BY_KIND[kind]);
      if (pickedDocument) {
        await loadFile(pickedDocument);
      }
    });
  }

  function clearFile() {
    abortControllerRef.current?.abort();
    setFile(null);
  }

  return { file, pickFile, clearFile };
}
