import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { sizes } from '@themes/layout';

import { useCountText } from './useCountText';

export function SavingStep({ kind, fileName, save }) {
  const { t } = useTranslation('imports');
  const translateCount = useCountText();
  const totalCount = save.rowGroups.selected.length;
  // Only this screen can report a failed write, so it ignores Back for the seconds that saving takes.
  usePreventRemove(true, () => {});

  return (
    <Screen title={t(`${kind}.title`)} subtitle={fileName} maxWidth={sizes.formWidth}>
      <EmptyState icon={faFileImport} title={t(`${kind}.saving`)} message={t('saving.message')}>
        <ProgressBar label={t(`${kind}.saving`)} value={save.savedCount} max={totalCount} />
        <AppText variant="amount" align="center">
          {translateCount('saving.progress', save.savedCount, totalCount)}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
