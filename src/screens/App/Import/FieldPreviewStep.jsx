import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { listAffectedRowIds } from '@domain/imports/fieldRows';
import { useRecord } from '@hooks/useRecords';

import { FieldPreviewMap } from './FieldPreviewMap';
import { FieldPreviewRow } from './FieldPreviewRow';
import { PreviewStep } from './PreviewStep';
import { SourceCard } from './SourceCard';
import { useCountText } from './useCountText';
import { useFieldRowGroups } from './useFieldRowGroups';
import { CustomerPicker } from '../shared/CustomerPicker';

export function FieldPreviewStep({ choices, onChange, ...stepProps }) {
  const { t } = useTranslation('imports');
  const translateCount = useCountText();
  const rowGroups = useFieldRowGroups(choices);
  const defaultCustomer = useRecord('customers', choices.defaultCustomerId);
  const [openSheet, setOpenSheet] = useState(null);
  const [pickerProps, setPickerProps] = useState(null);
  const unassignedCount = rowGroups.problems.filter((row) => row.status === 'unassigned').length;
  const isCustomerRequired = unassignedCount > 0 && rowGroups.ready.length === 0;

  function openDefaultCustomerPicker() {
    setPickerProps({
      title: t('fields.chooseCustomer'),
      value: choices.defaultCustomerId,
      onChange: (defaultCustomerId) => onChange({ defaultCustomerId }),
    });
  }

  function assignRow(row, customerId) {
    const entries = listAffectedRowIds(rowGroups.all, row).map((rowId) => [rowId, customerId]);
    onChange({ customerIdsByRowId: { ...choices.customerIdsByRowId, ...Object.fromEntries(entries) } });
  }

  function openRowCustomerPicker(row) {
    setPickerProps({
      title: t('fields.customerOf', { name: row.attributes.name }),
      value: row.attributes.customerId,
      onChange: (customerId) => assignRow(row, customerId),
    });
  }

  const customerButton = (
    <Button label={t('fields.chooseCustomer')} icon={faAddressBook} onPress={openDefaultCustomerPicker} />
  );
  return (
    <>
      <PreviewStep
        kind="fields"
        rowGroups={rowGroups}
        choices={choices}
        mainButton={isCustomerRequired ? customerButton : null}
        renderRow={(rowProps) => <FieldPreviewRow onCustomerPress={openRowCustomerPicker} {...rowProps} />}
        onChange={onChange}
        {...stepProps}
      >
        <FieldPreviewMap rowGroups={rowGroups} />
        <SourceCard
          kind="fields"
          sources={choices.sources}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
          onChange={onChange}
        >
          {(defaultCustomer || unassignedCount > 0) && (
            <ListRow
              leading={<IconTile icon={faAddressBook} tone={defaultCustomer ? 'primary' : 'warning'} />}
              title={defaultCustomer?.name ?? translateCount('fields.unassigned', unassignedCount)}
              subtitle={t(defaultCustomer ? 'fields.defaultCustomer' : 'fields.assignAll')}
              onPress={openDefaultCustomerPicker}
            />
          )}
        </SourceCard>
      </PreviewStep>
      {pickerProps && <CustomerPicker onClose={() => setPickerProps(null)} {...pickerProps} />}
    </>
  );
}
