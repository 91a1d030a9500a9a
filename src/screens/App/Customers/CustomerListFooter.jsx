import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';

import { ShowArchivedButton } from './ShowArchivedButton';

export function CustomerListFooter({ filterState }) {
  const { t } = useTranslation('customers');

  return (
    <>
      <ShowArchivedButton filterState={filterState} />
      {filterState.positionState.isSamplePosition && (
        <AppText variant="caption" align="center">
          {t('list.samplePosition')}
        </AppText>
      )}
    </>
  );
}
