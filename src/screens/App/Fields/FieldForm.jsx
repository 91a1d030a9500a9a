import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { PickerInput } from '@components/organisms/PickerInput';
import { calculateBounds } from '@domain/bounds';
import { getCloseBounds, getDetailBounds, getFieldFocusBounds } from '@domain/mapFocus';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { createFieldSchema, getFieldValues } from '@domain/schemas/fieldSchema';
import { showToast } from '@hooks/useAction';
import { useForm } from '@hooks/useForm';
import { useMapFields } from '@hooks/useMapFields';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createFieldRepository } from '@repositories/fieldRepository';

import { BoundaryEditor } from './BoundaryEditor';
import { BoundarySection } from './BoundarySection';
import { DeleteFieldButton } from './DeleteFieldButton';
import { NoBoundarySections } from './NoBoundarySections';
import { CustomerPicker } from '../shared/CustomerPicker';
import { FormScreen } from '../shared/FormScreen';

const EMPTY_VALUES = { name: '', boundary: null, pinPosition: null, manualAreaHa: null };

/** Returns where the boundary editor opens, or null to open it at the device's position. */
function getEditorBounds({ boundary, pinPosition, customerId }, fields) {
  if (boundary) {
    return getDetailBounds(calculateBounds(boundary.coordinates[0]));
  }
  if (pinPosition) {
    return getCloseBounds(pinPosition);
  }
  const customerField = getFieldsByCustomerId(fields).get(customerId)?.at(-1);
  return customerField ? getFieldFocusBounds(customerField) : null;
}

/** Edits `field` or, without one, creates a field for customerId. */
export function FieldForm({ field, customerId = null, isDeleting, onDelete }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const repository = useRepository(createFieldRepository);
  const fields = useMapFields();
  const [editorMode, setEditorMode] = useState(null);
  const otherFields = useMemo(
    () => (field ? new Map([...fields].filter(([id]) => id !== field.id)) : fields),
    [fields, field],
  );
  const form = useForm({
    initialValues: field ? getFieldValues(field) : { ...EMPTY_VALUES, customerId },
    schema: createFieldSchema(field?.boundary),
    async onSubmit(values) {
      await (field ? repository.updateField(field, values) : repository.createField(values));
      showToast(t('field.saved'));
      navigation.goBack();
    },
  });
  const customer = useRecord('customers', form.values.customerId);

  if (editorMode) {
    return (
      <BoundaryEditor
        fieldName={form.values.name}
        boundary={form.values.boundary}
        otherFields={otherFields}
        initialBounds={getEditorBounds(form.values, fields)}
        isInitiallyWalking={editorMode === 'walk'}
        onChange={(boundary) => form.setFieldValue('boundary', boundary)}
        onClose={() => setEditorMode(null)}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(field ? 'field.editTitle' : 'field.newTitle')}
      submitLabel={t('field.save')}
      hasDiscardGuard={!isDeleting}
    >
      <Card isPadded>
        <AppTextInput label={t('field.name')} autoCapitalize="words" {...form.getInputProps('name')} />
        <PickerInput
          Picker={CustomerPicker}
          label={t('field.customer')}
          text={customer?.name}
          {...form.getInputProps('customerId')}
        />
      </Card>
      {form.values.boundary ? (
        <BoundarySection form={form} otherFields={otherFields} onEdit={() => setEditorMode('draw')} />
      ) : (
        <NoBoundarySections form={form} onDraw={() => setEditorMode('draw')} onWalk={() => setEditorMode('walk')} />
      )}
      {field && <DeleteFieldButton field={field} isLoading={isDeleting} onDelete={onDelete} />}
    </FormScreen>
  );
}
