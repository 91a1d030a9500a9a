import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/atoms/Chip';
import { Row } from '@components/atoms/Row';
import { EmptyState } from '@components/molecules/EmptyState';
import { CardList } from '@components/organisms/CardList';
import { useFormatters } from '@context/FormattersContext';

import { useCountText } from './useCountText';

const PARTIAL_FILTERS = ['problems', 'duplicates'];

/** The filterable rows of a preview, under `children`. renderRow receives `{ row, isChecked, onToggle }`. */
export function PreviewList({ rowGroups, deselectedRowIds, renderRow, onDeselectionChange, children }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const translateCount = useCountText();
  const [chosenFilter, setChosenFilter] = useState('all');
  const availableFilters = PARTIAL_FILTERS.filter(
    (name) => rowGroups[name].length > 0 && rowGroups[name].length < rowGroups.all.length,
  );
  const filter = availableFilters.includes(chosenFilter) ? chosenFilter : 'all';
  const rows = rowGroups[filter];
  const readyRows = rows.filter((row) => row.status === 'ready');
  const checkedCount = readyRows.filter((row) => !deselectedRowIds.has(row.id)).length;
  const areAllChecked = checkedCount === readyRows.length;

  function setRowsChecked(changedRows, isChecked) {
    const rowIds = new Set(deselectedRowIds);
    changedRows.forEach(({ id }) => (isChecked ? rowIds.delete(id) : rowIds.add(id)));
    onDeselectionChange(rowIds);
  }

  function renderItem(row) {
    const isChecked = row.status === 'ready' && !deselectedRowIds.has(row.id);
    return renderRow({ row, isChecked, onToggle: () => setRowsChecked([row], !isChecked) });
  }

  const toggleAllAction = {
    label: t(areAllChecked ? 'preview.selectNone' : 'preview.selectAll'),
    onPress: () => setRowsChecked(readyRows, !areAllChecked),
  };
  const section = {
    title: translateCount('preview.selection', checkedCount, rows.length),
    action: readyRows.length > 0 ? toggleAllAction : undefined,
    items: rows,
  };

  return (
    <CardList
      sections={[section]}
      renderItem={renderItem}
      emptyState={<EmptyState icon={faTable} title={t('preview.emptyTitle')} message={t('preview.emptyMessage')} />}
      header={
        <>
          {children}
          {availableFilters.length > 0 && (
            <Row isWrapping>
              {['all', ...availableFilters].map((name) => (
                <Chip
                  key={name}
                  label={t(`preview.filters.${name}`)}
                  count={formatNumber(rowGroups[name].length)}
                  isSelected={name === filter}
                  onPress={() => setChosenFilter(name)}
                />
              ))}
            </Row>
          )}
        </>
      }
    />
  );
}
