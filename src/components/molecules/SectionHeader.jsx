import { styles } from './SectionHeader.styles';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

/** @param {{ title: string, action?: { label: string, accessibilityLabel?: string, onPress: () => void } }} props */
export function SectionHeader({ title, action }) {
  return (
    <Row justify="space-between" style={styles.header}>
      <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.text}>
        {title}
      </AppText>
      {action && (
        <Touchable aria-label={action.accessibilityLabel} style={styles.action} onPress={action.onPress}>
          <AppText variant="label" color="primary" align="right" style={styles.text}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
