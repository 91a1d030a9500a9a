import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './SheetIllustration.styles';

const HEADER_KEYS = ['file.exampleHeader', 'customers.roles.town', 'customers.roles.phone'];
const BAR_WIDTH_ROWS = [
  ['90%', '55%', '75%'],
  ['65%', '80%', '75%'],
  ['80%', '45%', '60%'],
];

/** A drawing of a customer list with its header row. */
export function SheetIllustration() {
  const { t } = useTranslation('imports');
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.sheet}>
      <Row gap="none" style={styles.headerRow}>
        {HEADER_KEYS.map((key) => (
          <AppText key={key} variant="label" color="onPrimary" allowFontScaling={false} style={styles.cell}>
            {t(key)}
          </AppText>
        ))}
      </Row>
      {BAR_WIDTH_ROWS.map((widths, rowIndex) => (
        <Row key={rowIndex} gap="none" style={styles.row}>
          {widths.map((width, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <View style={[styles.bar, columnIndex === 0 && styles.nameBar, { width }]} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}
