import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';

import { styles } from './TimerRow.styles';

const READING_WIDTH = 128;

/** A row of a card with a small title over a large reading. `actions` wrap below it when large text needs the width. */
export function TimerRow({ icon, title, actions, onPress, children, ...containerProps }) {
  const { fontScale } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const flexBasis = isLargeText ? '100%' : READING_WIDTH * fontScale;
  const Container = onPress ? Touchable : View;

  return (
    <Row isWrapping justify="flex-end" style={styles.row}>
      <Container style={[styles.main, { flexBasis }]} onPress={onPress} {...containerProps}>
        <Row>
          <Icon icon={icon} size={15} />
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
        </Row>
        {children}
      </Container>
      {actions}
    </Row>
  );
}
