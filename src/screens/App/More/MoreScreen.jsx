import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { useWorkspace } from '@context/WorkspaceContext';
import { isOwner } from '@domain/permissions';
import { useLeaveSample } from '@hooks/useLeaveSample';
import { useMembership } from '@hooks/useMembership';
import { useDetailRoute, useOpenScreen } from '@hooks/useOpenScreen';
import { useCompany } from '@hooks/useRecords';
import { useSession } from '@hooks/useSession';
import { useSignOut } from '@hooks/useSignOut';
import { joinDetails } from '@i18n/joinDetails';

import { buildMenuSections } from './menuSections';
import { SyncStatusRow } from './SyncStatusRow';
import { TabScreen } from '../shared/TabScreen';

const MENU_ICON_SIZE = 36;

export function MoreScreen() {
  const { t } = useTranslation('more');
  const { session } = useSession();
  const { isSampleMode } = useWorkspace();
  const membership = useMembership();
  const company = useCompany();
  const openScreen = useOpenScreen();
  const detailRoute = useDetailRoute();
  const signOut = useSignOut();
  const leaveSample = useLeaveSample();
  const sections = buildMenuSections({
    isOwner: isOwner(membership),
    isSampleMode,
    hasSeveralCompanies: session.memberships?.length > 1,
  });

  return (
    <TabScreen title={t('tabs.More')}>
      <Card>
        <ListRow
          title={membership.displayName}
          subtitle={joinDetails([t(`roles.${membership.role}`), company.name])}
          leading={<Avatar name={membership.displayName} tone="primary" />}
        />
        {!isSampleMode && <SyncStatusRow />}
      </Card>
      {sections.map(({ name, links }) => (
        <Section key={name} title={t(`sections.${name}`)}>
          {links.map(({ routeName, icon }) => (
            <ListRow
              key={routeName}
              title={t(`links.${routeName}`)}
              leading={<IconTile icon={icon} size={MENU_ICON_SIZE} />}
              isSelected={detailRoute?.name === routeName}
              onPress={() => openScreen(routeName)}
            />
          ))}
        </Section>
      ))}
      <Button
        label={isSampleMode ? t('sample.leave') : t('auth:signOut.action')}
        icon={faArrowRightFromBracket}
        variant="neutral"
        onPress={isSampleMode ? leaveSample : signOut}
      />
    </TabScreen>
  );
}
