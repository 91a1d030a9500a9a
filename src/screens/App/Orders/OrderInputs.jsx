import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { DateInput } from '@components/molecules/DateInput';
import { PickerInput } from '@components/organisms/PickerInput';
import { useFormatters } from '@context/FormattersContext';
import { findByIds } from '@domain/collections';
import { hasFixedAttributes } from '@domain/orderRules';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { sumAreas } from '@domain/workedArea';
import { useRecords } from '@hooks/useRecords';
import { joinNames } from '@i18n/joinDetails';

import { CustomerPicker } from '../shared/CustomerPicker';
import { FieldPicker } from '../shared/FieldPicker';
import { FieldsPreview } from '../shared/FieldsPreview';
import { TaskTemplatePicker } from '../shared/TaskTemplatePicker';

/** The inputs of the order form. `order` is undefined for a new one. */
export function OrderInputs({ form, order }) {
  const { t } = useTranslation('orders');
  const { formatArea } = useFormatters();
  const records = useRecords();
  const { customerId, taskTemplateId, fieldIds } = form.values;
  const fields = findByIds(records.fields, fieldIds);
  const fixedProps = order && hasFixedAttributes(records, order) ? { isReadOnly: true, hint: t('form.fixedHint') } : {};

  function changeCustomer(nextCustomerId) {
    if (nextCustomerId !== customerId) {
      const customerFields = getFieldsByCustomerId(records.fields).get(nextCustomerId) ?? [];
      const nextFieldIds = customerFields.length === 1 ? [customerFields[0].id] : [];
      form.setValues({ ...form.values, customerId: nextCustomerId, fieldIds: nextFieldIds });
    }
  }

  return (
    <Card isPadded>
      <PickerInput
        {...form.getInputProps('customerId')}
        {...fixedProps}
        Picker={CustomerPicker}
        label={t('customer')}
        text={records.customers.get(customerId)?.name}
        onChange={changeCustomer}
      />
      <PickerInput
        {...form.getInputProps('taskTemplateId')}
        {...fixedProps}
        Picker={TaskTemplatePicker}
        label={t('task')}
        text={records.taskTemplates.get(taskTemplateId)?.name}
      />
      <PickerInput
        {...form.getInputProps('fieldIds')}
        Picker={FieldPicker}
        customerId={customerId}
        label={t('fields')}
        text={joinNames(fields)}
        placeholder={t(customerId ? 'optional' : 'form.customerFirst')}
        hint={fields.length > 0 && t('form.fieldsHint', { count: fields.length, area: formatArea(sumAreas(fields)) })}
        isReadOnly={!customerId}
      />
      <FieldsPreview fieldIds={fieldIds} />
      <DateInput
        {...form.getInputProps('plannedDate')}
        isClearable
        label={t('plannedDate')}
        placeholder={t('detail.noDate')}
      />
      <AppTextInput {...form.getInputProps('notes')} multiline label={t('notes')} placeholder={t('optional')} />
    </Card>
  );
}
