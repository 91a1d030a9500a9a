import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';

import { InvitationRow } from './InvitationRow';
import { InvitationSheet } from './InvitationSheet';

/** invitations is null until the first reply has arrived. */
export function InvitationSection({ invitations, error, onReload }) {
  const { t } = useTranslation('account');
  const [selectedInvitation, setSelectedInvitation] = useState(null);

  return (
    <>
      <Section title={t('invitations.title')} action={error && { label: t('actions.retry'), onPress: onReload }}>
        {invitations?.map((invitation) => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            onPress={() => setSelectedInvitation(invitation)}
          />
        ))}
        {error && <EmptyRow message={t('invitations.loadFailed')} />}
        {!error && invitations === null && <EmptyRow message={t('loading')} />}
        {!error && invitations?.length === 0 && <EmptyRow message={t('invitations.empty')} />}
      </Section>
      {selectedInvitation && (
        <InvitationSheet
          invitation={selectedInvitation}
          onReload={onReload}
          onClose={() => setSelectedInvitation(null)}
        />
      )}
    </>
  );
}
