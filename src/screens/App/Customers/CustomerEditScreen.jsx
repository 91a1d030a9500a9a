import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Card } from '@components/atoms/Card';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { EmailInput } from '@components/molecules/EmailInput';
import { Section } from '@components/molecules/Section';
import { useTheme } from '@context/ThemeContext';
import { getYardPosition } from '@domain/customerDistances';
import { customerSchema } from '@domain/schemas/customerSchema';
import { showToast } from '@hooks/useAction';
import { useForm } from '@hooks/useForm';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createCustomerRepository } from '@repositories/customerRepository';

import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { OwnerFormScreen } from '../shared/OwnerFormScreen';
import { PositionInput } from '../shared/PositionInput';

const EMPTY_CUSTOMER = { name: '', town: '', lat: null, lng: null };

const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const PROPER_NOUN_PROPS = { autoCapitalize: 'words', autoCorrect: false, ...NEXT_KEY_PROPS };

export function CustomerEditScreen({ route }) {
  const { t } = useTranslation('customers');
  const { isLargeText, isWideLayout } = useTheme();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const { createCustomer, updateCustomer } = useRepository(createCustomerRepository);
  const customerId = route.params?.customerId;
  // The typed values outlive a deletion on another device; saving then reports it.
  const [baseCustomer] = useState(useRecord('customers', customerId));

  /** Beside the list, the new customer's file takes the form's place. On a phone, the list returns. */
  async function addCustomer(values) {
    const params = { customerId: await createCustomer(values) };
    if (isWideLayout) {
      navigation.replace('CustomerDetail', params);
      return;
    }
    showToast(t('form.created'), { label: t('form.open'), onPress: () => openScreen('CustomerDetail', params) });
    navigation.goBack();
  }

  async function changeCustomer(values) {
    await updateCustomer(baseCustomer, values);
    navigation.goBack();
  }

  const form = useForm({
    initialValues: baseCustomer ?? EMPTY_CUSTOMER,
    schema: customerSchema,
    onSubmit: baseCustomer ? changeCustomer : addCustomer,
  });

  const getInputProps = (attribute) => ({ label: t(`form.${attribute}`), ...form.getInputProps(attribute) });
  const AddressLayout = isLargeText ? Column : Row;

  if (customerId && !baseCustomer) {
    return <MissingRecordScreen title={t('detail.edit')} />;
  }

  return (
    <OwnerFormScreen
      title={t(baseCustomer ? 'detail.edit' : 'form.newTitle')}
      subtitle={baseCustomer?.name}
      form={form}
    >
      <Card isPadded>
        <AppTextInput
          autoFocus={!baseCustomer}
          placeholder={t('form.namePlaceholder')}
          {...PROPER_NOUN_PROPS}
          {...getInputProps('name')}
        />
        <AppTextInput {...PROPER_NOUN_PROPS} {...getInputProps('town')} />
      </Card>
      <Section isPadded title={t('form.contactSection')}>
        <AppTextInput {...PROPER_NOUN_PROPS} {...getInputProps('contactName')} />
        <AppTextInput inputMode="tel" {...NEXT_KEY_PROPS} {...getInputProps('phone')} />
        <EmailInput {...NEXT_KEY_PROPS} {...getInputProps('email')} />
      </Section>
      <Section isPadded title={t('form.yardSection')}>
        <AddressLayout gap="md" align="stretch">
          <AppTextInput flex={isLargeText ? undefined : 5} {...PROPER_NOUN_PROPS} {...getInputProps('street')} />
          <AppTextInput
            flex={isLargeText ? undefined : 3}
            autoCapitalize="characters"
            autoCorrect={false}
            {...getInputProps('postcode')}
          />
        </AddressLayout>
        <PositionInput
          label={t('form.yard')}
          hint={t('form.yardHint')}
          value={getYardPosition(form.values)}
          onChange={(position) =>
            form.setValues({ ...form.values, lat: position?.lat ?? null, lng: position?.lng ?? null })
          }
        />
      </Section>
    </OwnerFormScreen>
  );
}
