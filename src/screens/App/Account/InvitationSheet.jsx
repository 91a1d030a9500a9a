import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Sheet } from '@components/organisms/Sheet';
import { invitationSchema } from '@domain/schemas/accountSchemas';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { useAccountApi } from '@hooks/useAccountApi';
import { showToast, useAction } from '@hooks/useAction';

import { InvitationRow } from './InvitationRow';

export function InvitationSheet({ invitation, onReload, onClose }) {
  const { t } = useTranslation('account');
  const { createInvitation, revokeInvitation } = useAccountApi();
  const runAction = useAction();

  async function submitChange(sendRequest, successKey) {
    onClose();
    if (await runAction(sendRequest)) {
      showToast(t(successKey, { email: invitation.email }));
    }
    onReload();
  }

  return (
    <Sheet
      title={t('invitations.sheetTitle')}
      action={{ label: t('actions.close'), onPress: onClose }}
      onClose={onClose}
    >
      <Card>
        <InvitationRow isExpanded invitation={invitation} />
      </Card>
      <AppText variant="secondary">{t('invitations.sheetHint')}</AppText>
      <Button
        label={t('invitations.resend')}
        icon={faPaperPlane}
        onPress={() =>
          submitChange(() => createInvitation(parseAttributes(invitationSchema, invitation)), 'invite.sent')
        }
      />
      <Button
        label={t('invitations.revoke')}
        icon={faBan}
        variant="danger"
        onPress={() => submitChange(() => revokeInvitation(invitation.id), 'invitations.revoked')}
      />
    </Sheet>
  );
}
