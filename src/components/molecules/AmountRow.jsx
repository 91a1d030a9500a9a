import { View } from 'react-native';

import { useStyles } from '@context/ThemeContext';

import { createStyles } from './ListRow.styles';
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
  const Container = onPress ? Touchable : View;
  return (
    <Row style={isSelected && styles.selected}>
      <Container style={styles.main} onPress={onPress} {...containerProps}>
        {leading}
        <View style={styles.texts}>
          <Row align="flex-start" justify="space-between">
            <AppText variant={isSubordinate ? 'body' : 'rowTitle'} numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant={isSubordinate ? 'secondaryAmount' : 'amount'} color="onSurface" style={{ flexShrink: 0 }}>
              {amountText}
            </AppText>
          </Row>
          {children}
        </View>
      </Container>
    </Row>
  );
}
