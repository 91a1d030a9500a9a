import { useTheme } from '@context/ThemeContext';

import { styles } from './SectionHeader.styles';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

/** @param {{ title: string, action?: { label: string, accessibilityLabel?: string, onPress: () => void } }} props */
export function SectionHeader({ title, action }) {
  const { isLargeText } = useTheme();

  return (
    <Row isWrapping={isLargeText} justify="space-between" style={styles.header}>
      <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.text}>
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          style={[styles.action, isLargeText && styles.wrappedAction]}
          onPress={action.onPress}
        >
          <AppText variant="label" color="primary" align={isLargeText ? 'left' : 'right'} style={styles.text}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
