import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportFile } from '@hooks/useImportFile';
import { useIsOwner } from '@hooks/useMembership';

import { FileStep } from './FileStep';
import { ParsedFileSteps } from './ParsedFileSteps';
import { ParsingStep } from './ParsingStep';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

export function ImportScreen({ route }) {
  const { t } = useTranslation('imports');
  const isOwner = useIsOwner();
  const [kind, setKind] = useState(route.params?.kind ?? 'customers');
  const { file, pickFile, clearFile } = useImportFile(kind);

  function changeKind(nextKind) {
    clearFile();
    setKind(nextKind);
  }

  if (!isOwner) {
    return <OwnerOnlyScreen title={t('title')} heading={t('ownerOnly')} />;
  }
  if (file === null || file.error) {
    return <FileStep kind={kind} refusedFile={file} onKindChange={changeKind} onPickFile={pickFile} />;
  }
  if (!file.sources) {
    return <ParsingStep kind={kind} fileName={file.fileName} onCancel={clearFile} />;
  }
  return <ParsedFileSteps kind={kind} file={file} onRestart={clearFile} />;
}
