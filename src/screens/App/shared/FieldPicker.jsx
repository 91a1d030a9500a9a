import { faDrawPolygon } from '@fortawesome/free-solid-svg-icons/faDrawPolygon';
import { useTranslation } from 'react-i18next';

import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { EmptyState } from '@components/molecules/EmptyState';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { findByIds, sortByName } from '@domain/collections';
import { getFieldsByCustomerId } from '@domain/recordIndexes';
import { useTable } from '@hooks/useRecords';

/** A multiple PickerSheet of a customer's fields. A chosen field stays listed after it moves to another customer. */
export function FieldPicker({ customerId, value, ...pickerProps }) {
  const { t } = useTranslation();
  const { locale, formatArea } = useFormatters();
  const fields = useTable('fields');
  const customerFields = getFieldsByCustomerId(fields).get(customerId) ?? [];
  const options = sortByName(new Set([...customerFields, ...findByIds(fields, value)]), locale).map((field) => ({
    id: field.id,
    title: field.name,
    subtitle: formatArea(field.areaHa),
    leading: <FieldThumbnail boundary={field.boundary} />,
  }));

  return (
    <PickerSheet
      isMultiple
      options={options}
      value={value}
      emptyState={
        <EmptyState icon={faDrawPolygon} title={t('pickers.noFields')} message={t('pickers.noFieldsMessage')} />
      }
      {...pickerProps}
    />
  );
}
