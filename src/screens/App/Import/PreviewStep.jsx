import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { translateError } from '@i18n/errorMessages';

import { PreviewList } from './PreviewList';
import { useCountText } from './useCountText';

/** The frame of both previews. `children` stand above the rows; `mainButton` replaces the import button. */
export function PreviewStep({
  kind,
  fileName,
  rowGroups,
  choices,
  failedSave,
  mainButton,
  renderRow,
  onChange,
  onSave,
  onRestart,
  children,
}) {
  const { t } = useTranslation('imports');
  const translateCount = useCountText();
  const selectedCount = rowGroups.selected.length;
  const hasNothingNew =
    rowGroups.duplicates.length > 0 && rowGroups.all.every((row) => ['duplicate', 'invalid'].includes(row.status));

  function renderDefaultButton() {
    if (rowGroups.ready.length === 0) {
      return <Button label={t('file.change')} icon={faFolderOpen} variant="tonal" onPress={onRestart} />;
    }
    return (
      <Button
        label={selectedCount > 0 ? translateCount(`${kind}.submit`, selectedCount) : t('preview.nothingSelected')}
        icon={faFileImport}
        isDisabled={selectedCount === 0}
        onPress={() => onSave(rowGroups)}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={t(`${kind}.title`)}
      subtitle={fileName}
      headerTrailing={<IconButton icon={faFolderOpen} label={t('file.change')} variant="header" onPress={onRestart} />}
      footer={mainButton ?? renderDefaultButton()}
    >
      <PreviewList
        rowGroups={rowGroups}
        deselectedRowIds={choices.deselectedRowIds}
        renderRow={renderRow}
        onDeselectionChange={(deselectedRowIds) => onChange({ deselectedRowIds })}
      >
        {failedSave && (
          <Notice
            tone="error"
            title={translateCount('saving.failed', failedSave.savedCount, failedSave.rowGroups.selected.length)}
            message={translateError(t, failedSave.error)}
          />
        )}
        {hasNothingNew && <Notice tone="primary" title={t('preview.nothingNew')} message={t(`${kind}.nothingNew`)} />}
        {children}
      </PreviewList>
    </Screen>
  );
}
