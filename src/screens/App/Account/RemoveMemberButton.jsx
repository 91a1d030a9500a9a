import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { useAccountApi } from '@hooks/useAccountApi';
import { useAction } from '@hooks/useAction';

export function RemoveMemberButton({ member, onRemoved }) {
  const { t } = useTranslation('account');
  const { removeMember } = useAccountApi();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();
  const [isRemoving, setIsRemoving] = useState(false);
  const question = {
    title: t('member.removeTitle', { displayName: member.displayName }),
    message: t('member.removeMessage'),
    confirmLabel: t('actions.remove'),
    isDestructive: true,
  };

  async function confirmRemoval() {
    if (!(await requestConfirmation(question))) {
      return;
    }
    setIsRemoving(true);
    if (await runAction(() => removeMember(member.id))) {
      onRemoved();
    }
    setIsRemoving(false);
  }

  return (
    <Button
      label={t('member.remove')}
      icon={faUserMinus}
      variant="danger"
      isLoading={isRemoving}
      onPress={confirmRemoval}
    />
  );
}
