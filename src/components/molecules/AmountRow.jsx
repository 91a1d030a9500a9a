import { View } from 'react-native';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './AmountRow.styles';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

/**
 * Looks like a ListRow, but sets its amount on the title's line, which leaves the full width to children. A row with
 * isSubordinate is lighter, as a part of the total above it.
 */
export function AmountRow({
  title,
  amountText,
  leading,
  isSelected = false,
  isSubordinate = false,
  onPress,
  children,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const { isLargeText } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Row style={isSelected && styles.selected}>
      <Container style={styles.main} onPress={onPress} {...containerProps}>
        {leading}
        <View style={styles.texts}>
          <Row isWrapping align="flex-start" style={styles.titleLine}>
            <AppText
              variant={isSubordinate ? 'body' : 'rowTitle'}
              numberOfLines={isLargeText ? 4 : 2}
              style={isLargeText ? styles.fullWidthTitle : styles.title}
            >
              {title}
            </AppText>
            <AppText variant={isSubordinate ? 'secondaryAmount' : 'amount'} color="onSurface">
              {amountText}
            </AppText>
          </Row>
          {children}
        </View>
      </Container>
    </Row>
  );
}
