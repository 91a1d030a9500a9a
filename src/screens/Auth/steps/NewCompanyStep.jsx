import { faTractor } from '@fortawesome/free-solid-svg-icons/faTractor';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { CurrencyInput } from '@components/molecules/CurrencyInput';
import { Section } from '@components/molecules/Section';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { registrationSchema } from '@domain/schemas/accountSchemas';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { useForm } from '@hooks/useForm';

import { AccountPasswordInput } from './AccountPasswordInput';
import { StepScreen } from './StepScreen';

const INITIAL_VALUES = { companyName: '', currency: 'EUR', displayName: '', password: '', shouldCreateStaff: false };

export function NewCompanyStep({ hasAccount, onSubmit, ...stepProps }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: registrationSchema,
    onSubmit: (values) => onSubmit(parseAttributes(registrationSchema, values)),
  });

  return (
    <StepScreen
      hasDiscardGuard
      form={form}
      icon={faTractor}
      heading={t('register.companyHeading')}
      message={t('register.companyMessage')}
      submitLabel={t('register.submit')}
      {...stepProps}
    >
      <Card isPadded>
        <AppTextInput label={t('register.companyName')} autoCapitalize="words" {...form.getInputProps('companyName')} />
        <CurrencyInput hint={t('register.currencyHint')} {...form.getInputProps('currency')} />
      </Card>
      <Section isPadded title={t('register.account')}>
        <AppTextInput
          label={t('register.displayName')}
          autoCapitalize="words"
          autoComplete="name"
          {...form.getInputProps('displayName')}
        />
        <AccountPasswordInput hasAccount={hasAccount} {...form.getInputProps('password')} />
      </Section>
      <Card>
        <SwitchRow
          title={t('register.createStaff')}
          subtitle={t('register.createStaffHint')}
          {...form.getInputProps('shouldCreateStaff')}
        />
      </Card>
    </StepScreen>
  );
}
