import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';

import { MasterDataFormScreen } from './MasterDataFormScreen';
import { RatesSection } from './RatesSection';
import { useMasterDataForm } from './useMasterDataForm';

const EMPTY_RESOURCE = { name: '', type: '', billPerHour: null, costPerHour: null };

function ResourceEditor({ table }) {
  const { t } = useTranslation('masterData');
  const { form, title, isNew } = useMasterDataForm(table, EMPTY_RESOURCE);

  return (
    <MasterDataFormScreen title={title} form={form} isNew={isNew}>
      <Card isPadded>
        <AppTextInput label={t('inputs.name')} autoCapitalize="words" {...form.getInputProps('name')} />
        {table === 'machines' && (
          <AppTextInput label={t('inputs.type')} hint={t('inputs.typeHint')} {...form.getInputProps('type')} />
        )}
      </Card>
      <RatesSection form={form} attributeNames={['billPerHour', 'costPerHour']} unit="hour" />
    </MasterDataFormScreen>
  );
}

export function MachineEditScreen() {
  return <ResourceEditor table="machines" />;
}

export function StaffEditScreen() {
  return <ResourceEditor table="staff" />;
}
