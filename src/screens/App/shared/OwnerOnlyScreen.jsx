import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';

/** Replaces an owner's screen for a user without that role. */
export function OwnerOnlyScreen({ title, heading, message }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon={faLock} title={heading ?? t('ownerOnly')} message={message ?? t('errors:forbidden')} />
    </Screen>
  );
}
