import { useState } from 'react';

import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useImportSave } from '@hooks/useImportSave';

import { CustomerPreviewStep } from './CustomerPreviewStep';
import { FieldPreviewStep } from './FieldPreviewStep';
import { ResultStep } from './ResultStep';
import { SavingStep } from './SavingStep';

const DEFAULT_CHOICES = { deselectedRowIds: new Set(), customerIdsByRowId: {}, defaultCustomerId: null };

/** Preview, saving and result. The user's choices are kept here, so they survive a failed save. */
export function ParsedFileSteps({ kind, file, onRestart }) {
  const { save, saveRows } = useImportSave(kind);
  const [changedChoices, setChangedChoices] = useState(null);
  useDiscardGuard(changedChoices !== null && (save === null || save.status === 'failed'));

  if (save?.status === 'saving') {
    return <SavingStep kind={kind} fileName={file.fileName} save={save} />;
  }
  if (save?.status === 'saved') {
    return <ResultStep kind={kind} fileName={file.fileName} save={save} onRestart={onRestart} />;
  }
  const KindPreviewStep = kind === 'customers' ? CustomerPreviewStep : FieldPreviewStep;
  return (
    <KindPreviewStep
      fileName={file.fileName}
      choices={{ ...DEFAULT_CHOICES, sources: file.sources, ...changedChoices }}
      failedSave={save}
      onChange={(changes) => setChangedChoices((currentChoices) => ({ ...currentChoices, ...changes }))}
      onSave={saveRows}
      onRestart={onRestart}
    />
  );
}
