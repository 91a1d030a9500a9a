import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';

import { styles } from './PriceBreakdown.styles';

const TEXT_PROPS_BY_KIND = {
  heading: { variant: 'label', color: 'onSurfaceVariant' },
  line: { variant: 'body' },
  total: { variant: 'rowTitle' },
};

export function PriceTableRow({ row, columns, kind }) {
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      {columns.map((column) => (
        <AppText key={column} style={styles[`${column}Cell`]} {...TEXT_PROPS_BY_KIND[kind]}>
          {row[column] ?? '–'}
        </AppText>
      ))}
    </Row>
  );
}
