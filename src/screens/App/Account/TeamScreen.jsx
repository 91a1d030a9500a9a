import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Section } from '@components/molecules/Section';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { getCollator } from '@domain/collections';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useCompany, useTable } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

import { InvitationSection } from './InvitationSection';
import { MemberRow } from './MemberRow';
import { useInvitations } from './useInvitations';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

function TeamList({ title }) {
  const { t } = useTranslation('account');
  const { isSampleMode } = useWorkspace();
  const { compare } = getCollator(useFormatters().locale);
  const company = useCompany();
  const openScreen = useOpenScreen();
  const syncNow = useSyncNow();
  const { data: invitations, error, reload } = useInvitations();
  const members = [...useTable('memberships').values()].sort((first, second) =>
    compare(first.displayName, second.displayName),
  );

  return (
    <Screen
      title={title}
      subtitle={company.name}
      maxWidth={sizes.formWidth}
      footer={<Button label={t('invite.title')} icon={faUserPlus} onPress={() => openScreen('Invite')} />}
      onRefresh={syncNow && (() => Promise.all([syncNow(), reload()]))}
    >
      <ConnectionNotice />
      <Section title={t('team.members', { count: members.length })}>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => openScreen('Member', { membershipId: member.id })}
          />
        ))}
      </Section>
      {!isSampleMode && <InvitationSection invitations={invitations} error={error} onReload={reload} />}
    </Screen>
  );
}

export function TeamScreen() {
  const { t } = useTranslation('more');
  return useIsOwner() ? <TeamList title={t('links.Team')} /> : <OwnerOnlyScreen title={t('links.Team')} />;
}
