import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { CurrencyInput } from '@components/molecules/CurrencyInput';
import { Section } from '@components/molecules/Section';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { PickerInput } from '@components/organisms/PickerInput';
import { useFormatters } from '@context/FormattersContext';
import { getHomePosition } from '@domain/geometry';
import { companySchema } from '@domain/schemas/companySchema';
import { useForm } from '@hooks/useForm';
import { useCompany } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createCompanyRepository } from '@repositories/companyRepository';

import { OwnerFormScreen } from '../shared/OwnerFormScreen';
import { PositionInput } from '../shared/PositionInput';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

export function CompanySettingsScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { formatMonth } = useFormatters();
  const company = useCompany();
  const { updateCompany } = useRepository(createCompanyRepository);
  const form = useForm({
    initialValues: company,
    schema: companySchema,
    async onSubmit(values, baseRecord) {
      await updateCompany(baseRecord, values);
      navigation.goBack();
    },
  });

  function setHomePosition(position) {
    form.setValues({ ...form.values, homeLat: position?.lat ?? null, homeLng: position?.lng ?? null });
  }

  return (
    <OwnerFormScreen title={t('links.CompanySettings')} form={form}>
      <Card isPadded>
        <AppTextInput label={t('company.name')} autoCapitalize="words" {...form.getInputProps('name')} />
        <PositionInput label={t('company.homePoint')} value={getHomePosition(form.values)} onChange={setHomePosition} />
      </Card>
      <Section isPadded title={t('company.figures')}>
        <CurrencyInput hint={t('company.currencyHint')} {...form.getInputProps('currency')} />
        <PickerInput
          label={t('company.seasonStart')}
          hint={t('company.seasonStartHint')}
          text={formatMonth(form.values.seasonStartMonth)}
          options={MONTH_NUMBERS.map((monthNumber) => ({ id: monthNumber, title: formatMonth(monthNumber) }))}
          {...form.getInputProps('seasonStartMonth')}
        />
      </Section>
      <Card>
        <SwitchRow
          title={t('company.shareCosts')}
          subtitle={t('company.shareCostsHint')}
          {...form.getInputProps('shareCostsWithWorkers')}
        />
      </Card>
    </OwnerFormScreen>
  );
}
