import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { listMissingRoles } from '@domain/imports/customerColumns';
import { buildCustomerRows } from '@domain/imports/customerRows';
import { groupRows } from '@domain/imports/importRows';
import { useTable } from '@hooks/useRecords';

import { CustomerPreviewRow } from './CustomerPreviewRow';
import { PreviewStep } from './PreviewStep';
import { SourceCard } from './SourceCard';

export function CustomerPreviewStep({ choices, onChange, ...stepProps }) {
  const { t } = useTranslation('imports');
  const customersById = useTable('customers');
  const [openSheet, setOpenSheet] = useState(null);
  const { sources, deselectedRowIds } = choices;
  const rows = useMemo(() => buildCustomerRows(sources, customersById), [sources, customersById]);
  const rowGroups = useMemo(() => groupRows(rows, deselectedRowIds), [rows, deselectedRowIds]);
  const selectedSources = sources.filter((source) => source.isSelected);
  const hasMissingRoles = selectedSources.some((source) => listMissingRoles(source.columns).length > 0);
  const columnsButton = (
    <Button label={t('columns.choose')} icon={faTableColumns} onPress={() => setOpenSheet('columns')} />
  );

  return (
    <PreviewStep
      kind="customers"
      rowGroups={rowGroups}
      choices={choices}
      mainButton={hasMissingRoles && rowGroups.ready.length === 0 ? columnsButton : null}
      renderRow={(rowProps) => <CustomerPreviewRow hasSourceName={selectedSources.length > 1} {...rowProps} />}
      onChange={onChange}
      {...stepProps}
    >
      {hasMissingRoles && (
        <Notice tone="warning" title={t('customers.missingColumnsTitle')} message={t('customers.missingColumns')} />
      )}
      <SourceCard
        kind="customers"
        sources={sources}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
        onChange={onChange}
      />
    </PreviewStep>
  );
}
