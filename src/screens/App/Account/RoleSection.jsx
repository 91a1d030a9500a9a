import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faTractor } from '@fortawesome/free-solid-svg-icons/faTractor';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { Section } from '@components/molecules/Section';

const ROLE_OPTIONS = [
  { role: 'worker', icon: faTractor, tone: 'primary' },
  { role: 'owner', icon: faBuilding, tone: 'info' },
];

export function RoleSection({ value, onChange }) {
  const { t } = useTranslation('account');

  return (
    <Section role="radiogroup" title={t('role.title')}>
      {ROLE_OPTIONS.map(({ role, icon, tone }) => (
        <ChoiceRow
          key={role}
          title={t(`roles.${role}`)}
          subtitle={t(`role.${role}`)}
          leading={<IconTile icon={icon} tone={tone} />}
          isChecked={value === role}
          onPress={() => onChange(role)}
        />
      ))}
    </Section>
  );
}
