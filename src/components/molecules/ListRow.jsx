import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './ListRow.styles';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

/**
 * A row of a card. `trailing` is part of the row's touch target; `actions` are buttons beside it. `value` is trailing
 * content with text, which large text moves below the title.
 */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  value,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !value && !actions,
  isSelected = false,
  titleColor,
  children,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const { isLargeText } = useTheme();
  const trailingContent = trailing || (!isLargeText && value);
  const Container = onPress ? Touchable : View;

  return (
    <Row gap="none" style={isSelected && styles.selected}>
      <Container style={styles.main} onPress={onPress} {...containerProps}>
        {leading}
        <View style={styles.texts}>
          <AppText variant="rowTitle" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
          {children}
          {isLargeText && value && <View style={styles.stackedValue}>{value}</View>}
        </View>
        {trailingContent && <View style={styles.trailing}>{trailingContent}</View>}
        {hasChevron && <Icon icon={faChevronRight} size={15} />}
      </Container>
      {actions && <Row style={styles.actions}>{actions}</Row>}
    </Row>
  );
}
