import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';

import { ActiveSwitchCard } from './ActiveSwitchCard';
import { RatesSection } from './RatesSection';
import { useMasterDataForm } from './useMasterDataForm';
import { FormScreen } from '../shared/FormScreen';

const EMPTY_RESOURCE = { name: '', type: '', billPerHour: null, costPerHour: null };

function ResourceEditor({ table }) {
  const { t } = useTranslation('masterData');
  const { form, title, isNew } = useMasterDataForm(table, EMPTY_RESOURCE);

  return (
    <FormScreen title={title} form={form}>
      <Card isPadded>
        <AppTextInput label={t('inputs.name')} autoCapitalize="words" {...form.getInputProps('name')} />
        {table === 'machines' && (
          <AppTextInput label={t('inputs.type')} hint={t('inputs.typeHint')} {...form.getInputProps('type')} />
        )}
      </Card>
      <RatesSection form={form} attributeNames={['billPerHour', 'costPerHour']} unit="hour" />
      {!isNew && <ActiveSwitchCard form={form} />}
    </FormScreen>
  );
}

export function MachineEditScreen() {
  return <ResourceEditor table="machines" />;
}

export function StaffEditScreen() {
  return <ResourceEditor table="staff" />;
}
