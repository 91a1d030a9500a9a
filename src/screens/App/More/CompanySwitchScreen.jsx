import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { countUnsentRecords } from '@domain/syncStates';
import { useAction } from '@hooks/useAction';
import { useMembership } from '@hooks/useMembership';
import { useSession } from '@hooks/useSession';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

import { MembershipList } from '../shared/MembershipList';

export function CompanySwitchScreen() {
  const { t } = useTranslation('more');
  const { session, switchCompany } = useSession();
  const membership = useMembership();
  const unsentCount = useSyncStatus(({ syncItems }) => countUnsentRecords(syncItems));
  const runAction = useAction();

  return (
    <Screen title={t('links.CompanySwitch')} subtitle={session.email} maxWidth={sizes.formWidth}>
      {unsentCount > 0 && <Notice tone="warning" message={t('companySwitch.unsent', { count: unsentCount })} />}
      <MembershipList
        memberships={session.memberships}
        selectedId={membership.id}
        onSelect={(selected) => selected.id !== membership.id && runAction(() => switchCompany(selected))}
      />
    </Screen>
  );
}
