import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { joinDetails } from '@i18n/joinDetails';

import { styles } from './PriceBreakdown.styles';

export function PriceListRow({ row, kind }) {
  const { t } = useTranslation('record');

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Column flex={1}>
        <AppText variant={kind === 'total' ? 'title' : 'rowTitle'}>{row.item}</AppText>
        {kind === 'line' && <AppText variant="secondary">{joinDetails([row.quantity, row.rate])}</AppText>}
        {Boolean(row.times) && <AppText variant="secondary">{row.times}</AppText>}
      </Column>
      <Column align="flex-end" style={styles.amounts}>
        <AppText
          variant={kind === 'total' ? 'figure' : 'amount'}
          color={row.revenue ? 'onSurface' : 'onSurfaceVariant'}
        >
          {row.revenue ?? '–'}
        </AppText>
        {row.cost && (
          <AppText variant="secondary" align="right">
            {t('price.costAmount', { amount: row.cost })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
