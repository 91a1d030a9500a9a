import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Column } from '@components/atoms/Column';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { findByIds } from '@domain/collections';
import { calculateWorkEntryTotals, getPricingLookups } from '@domain/pricing';
import { useRecords } from '@hooks/useRecords';

import { styles, TWO_COLUMN_MAP_HEIGHT } from './ReviewSummary.styles';
import { getMasterDataIcon } from '../MasterData/masterDataIcons';
import { FieldRow } from '../shared/FieldRow';
import { FieldsPreview } from '../shared/FieldsPreview';
import { TotalsFigures } from '../shared/TotalsFigures';

/** The totals of a work entry, and what its price breakdown does not show: fields, production and notes. */
export function ReviewSummary({ workEntry, hasTwoColumns }) {
  const { t } = useTranslation('review');
  const { formatQuantity } = useFormatters();
  const records = useRecords();
  const fields = findByIds(records.fields, workEntry.fieldIds);
  const productionLines = workEntry.quantityLines.filter((quantityLine) => quantityLine.kind === 'production');

  return (
    <View style={[styles.container, hasTwoColumns && styles.columns]}>
      <Card style={hasTwoColumns && styles.column}>
        <TotalsFigures totals={calculateWorkEntryTotals(workEntry, getPricingLookups(records, workEntry))} />
        {fields.map((field) => (
          <FieldRow key={field.id} field={field} />
        ))}
        {productionLines.map(({ id, kind, productId, quantity, unit }) => (
          <ListRow
            key={id}
            title={records.products.get(productId)?.name}
            subtitle={formatQuantity(quantity, unit)}
            leading={<IconTile icon={getMasterDataIcon('products', { kind })} tone="neutral" />}
          />
        ))}
        {Boolean(workEntry.notes) && (
          <Column style={styles.notes}>
            <AppText variant="caption">{t('detail.notes')}</AppText>
            <AppText selectable>{workEntry.notes}</AppText>
          </Column>
        )}
      </Card>
      {fields.length > 0 && (
        <View style={hasTwoColumns && styles.column}>
          <FieldsPreview fieldIds={workEntry.fieldIds} height={hasTwoColumns ? TWO_COLUMN_MAP_HEIGHT : undefined} />
        </View>
      )}
    </View>
  );
}
