import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Screen } from '@components/organisms/Screen';
import { useAction } from '@hooks/useAction';
import { useSession } from '@hooks/useSession';
import { sizes } from '@themes/layout';

import { MembershipList } from '../App/shared/MembershipList';

export function CompanyChoiceScreen() {
  const { t } = useTranslation('auth');
  const { pendingLogin, startSession } = useSession();
  const runAction = useAction();
  // The store drops pendingLogin, with its tokens, as the session starts.
  const [login] = useState(pendingLogin);

  return (
    <Screen title={t('companyChoice.title')} subtitle={login.email} maxWidth={sizes.formWidth}>
      <AppText color="onSurfaceVariant">{t('companyChoice.message')}</AppText>
      <MembershipList
        memberships={login.memberships}
        onSelect={(membership) => runAction(() => startSession(login, membership))}
      />
    </Screen>
  );
}
