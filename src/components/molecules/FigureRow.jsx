import { styles } from './FigureRow.styles';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

/**
 * Labelled figures side by side. They wrap before a large amount would be cut.
 *
 * @param {{ figures: { label: string, value: string, color?: string }[] }} props
 */
export function FigureRow({ figures }) {
  return (
    <Row isWrapping gap="md" align="flex-start" style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="figure" color={color}>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
