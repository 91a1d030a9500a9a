import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { useCanViewCosts } from '@hooks/useMembership';

import { getMasterDataIcon } from './masterDataIcons';

/** Production has no rates of its own: it is billed through the task's price. */
function getRates(record) {
  if (record.kind === 'production') {
    return {};
  }
  return record.kind === 'consumable'
    ? { billingRate: record.salePrice, costRate: record.purchasePrice, unit: record.unit }
    : { billingRate: record.billPerHour, costRate: record.costPerHour, unit: 'hour' };
}

export function MasterDataRow({ table, record, onPress }) {
  const { t } = useTranslation('masterData');
  const { formatRate, formatUnit } = useFormatters();
  const canViewCosts = useCanViewCosts();
  const { billingRate, costRate, unit } = getRates(record);

  return (
    <ListRow
      title={record.name}
      subtitle={billingRate ? record.type : t('countedIn', { unit: formatUnit(record.unit) })}
      leading={<IconTile icon={getMasterDataIcon(table, record)} tone={record.active ? 'primary' : 'neutral'} />}
      onPress={onPress}
    >
      {Boolean(billingRate) && (
        <Row isWrapping gap="md" style={{ rowGap: 0 }}>
          <AppText variant="secondaryAmount" color="onSurface">
            {formatRate(billingRate, unit)}
          </AppText>
          {canViewCosts && costRate !== null && (
            <AppText variant="secondary">{t('costRate', { rate: formatRate(costRate, unit) })}</AppText>
          )}
        </Row>
      )}
    </ListRow>
  );
}
