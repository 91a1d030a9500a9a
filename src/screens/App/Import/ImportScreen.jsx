import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { useImportFile } from '@hooks/useImportFile';
import { useIsOwner } from '@hooks/useMembership';

import { FileStep } from './FileStep';
import { ParsedFileSteps } from './ParsedFileSteps';
import { ParsingStep } from './ParsingStep';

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
    return (
      <Screen title={t('title')}>
        <EmptyState icon={faLock} title={t('ownerOnly')} message={t('errors:forbidden')} />
      </Screen>
    );
  }
  if (file === null || file.error) {
    return <FileStep kind={kind} refusedFile={file} onKindChange={changeKind} onPickFile={pickFile} />;
  }
  if (!file.sources) {
    return <ParsingStep kind={kind} fileName={file.fileName} onCancel={clearFile} />;
  }
  return <ParsedFileSteps kind={kind} file={file} onRestart={clearFile} />;
}
