import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { useDecimalText } from '@components/molecules/useDecimalText';
import { useTheme } from '@context/ThemeContext';

import { FigureInput } from './FigureInput';
import { styles } from './FigureInputRow.styles';

/** A row of a card with its children on the left, a decimal input between two optional buttons, and its error below. */
export function FigureInputRow({
  label,
  unit,
  value,
  error,
  leadingButton,
  trailingButton,
  canWrapTitle = true,
  onChange,
  onBlur,
  children,
}) {
  const { isLargeText } = useTheme();
  const { text, ambiguityError, changeText } = useDecimalText(value, onChange);
  const message = ambiguityError ?? error;

  return (
    <Column gap="xs" style={styles.row}>
      <Row isWrapping gap="xs" justify="flex-end">
        <View style={[styles.title, canWrapTitle && !isLargeText && styles.narrowTitle]}>{children}</View>
        <Row gap="xs" style={styles.controls}>
          {leadingButton}
          <FigureInput
            label={label}
            text={text}
            unit={unit}
            isInvalid={Boolean(message)}
            onChangeText={changeText}
            onBlur={onBlur}
          />
          {trailingButton}
        </Row>
      </Row>
      {Boolean(message) && (
        <View aria-live="polite">
          <AppText variant="caption" color="error" align="right">
            {message}
          </AppText>
        </View>
      )}
    </Column>
  );
}
