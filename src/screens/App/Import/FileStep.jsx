import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { Screen } from '@components/organisms/Screen';
import { useTheme } from '@context/ThemeContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { EXTENSIONS_BY_KIND } from '@domain/imports/importFiles';
import { translateError } from '@i18n/errorMessages';
import { sizes } from '@themes/layout';

import { FormatCard } from './FormatCard';
import { ConnectionNotice } from '../shared/ConnectionNotice';

const HINT_ICONS = { preview: faListCheck, duplicates: faClone };

/** Explains an import and asks for its file. `refusedFile` is the `{ fileName, error }` of the last attempt. */
export function FileStep({ kind, refusedFile, onKindChange, onPickFile }) {
  const { t } = useTranslation('imports');
  const { isWideLayout } = useTheme();
  const { isSampleMode } = useWorkspace();
  const kindOptions = Object.keys(EXTENSIONS_BY_KIND).map((value) => ({ value, label: t(`${value}.label`) }));

  function translateFileError(error) {
    return t([`${kind}.errors.${error.code}`, `errors.${error.code}`], { defaultValue: translateError(t, error) });
  }

  return (
    <Screen
      title={t('title')}
      maxWidth={sizes.formWidth}
      isFooterInline={isWideLayout}
      footer={<Button label={t('file.choose')} icon={faFolderOpen} isDisabled={isSampleMode} onPress={onPickFile} />}
    >
      <SegmentedControl label={t('file.kind')} options={kindOptions} value={kind} onChange={onKindChange} />
      {refusedFile ? (
        <Notice
          tone="error"
          title={t('file.refused', { fileName: refusedFile.fileName })}
          message={translateFileError(refusedFile.error)}
        />
      ) : (
        <ConnectionNotice />
      )}
      <FormatCard kind={kind} />
      <Card>
        {Object.entries(HINT_ICONS).map(([hint, icon]) => (
          <ListRow
            key={hint}
            leading={<IconTile icon={icon} />}
            title={t(`file.hints.${hint}.title`)}
            subtitle={t(`file.hints.${hint}.message`)}
          />
        ))}
      </Card>
      <AppText variant="caption" align="center">
        {t('file.limits')}
      </AppText>
    </Screen>
  );
}
