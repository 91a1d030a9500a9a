import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { SwitchRow } from '@components/molecules/SwitchRow';

export function ActiveSwitchCard({ form }) {
  const { t } = useTranslation('masterData');

  return (
    <Card>
      <SwitchRow title={t('inputs.active')} subtitle={t('inputs.activeHint')} {...form.getInputProps('active')} />
    </Card>
  );
}
