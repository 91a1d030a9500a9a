import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { ChoiceRow } from '@components/molecules/ChoiceRow';

/** The companies that a user belongs to, to choose one from. */
export function MembershipList({ memberships, selectedId, onSelect }) {
  const { t } = useTranslation();

  return (
    <Card role="radiogroup">
      {memberships.map((membership) => (
        <ChoiceRow
          key={membership.id}
          title={membership.companyName}
          subtitle={t(`roles.${membership.role}`)}
          leading={<Avatar name={membership.companyName} tone="primary" />}
          isChecked={membership.id === selectedId}
          onPress={() => onSelect(membership)}
        />
      ))}
    </Card>
  );
}
