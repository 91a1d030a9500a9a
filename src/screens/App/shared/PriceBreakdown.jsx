import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { useTheme } from '@context/ThemeContext';

import { PriceListRow } from './PriceListRow';
import { PriceTableRow } from './PriceTableRow';
import { usePriceRows } from './usePriceRows';

const TABLE_MIN_WIDTH = 600;
const COLUMNS = ['item', 'detail', 'quantity', 'cost', 'revenue'];

/** The revenue and cost of a work entry, line by line: a table where it has the width, and a list otherwise. */
export function PriceBreakdown({ workEntry }) {
  const { t } = useTranslation('record');
  const { isWideLayout } = useTheme();
  const { rows, totalRow, hasCosts } = usePriceRows(workEntry);
  const [isTable, setIsTable] = useState(isWideLayout);
  const columns = COLUMNS.filter((column) => hasCosts || column !== 'cost');
  const headingRow = Object.fromEntries(columns.map((column) => [column, t(`price.columns.${column}`)]));
  const PriceRow = isTable ? PriceTableRow : PriceListRow;

  return (
    <Card testID="price-breakdown" onLayout={(event) => setIsTable(event.nativeEvent.layout.width >= TABLE_MIN_WIDTH)}>
      {isTable && <PriceTableRow row={headingRow} columns={columns} kind="heading" />}
      {rows.map((row) => (
        <PriceRow key={row.id} row={row} columns={columns} kind="line" />
      ))}
      <PriceRow row={totalRow} columns={columns} kind="total" />
    </Card>
  );
}
