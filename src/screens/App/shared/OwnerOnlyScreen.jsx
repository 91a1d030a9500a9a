import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';

/** Stands in for an owner's screen that was open when the user lost that role. */
export function OwnerOnlyScreen({ title }) {
  const { t } = useTranslation('review');
  return (
    <Screen title={title}>
      <EmptyState icon={faLock} title={t('ownerOnly')} message={t('errors:forbidden')} />
    </Screen>
  );
}
