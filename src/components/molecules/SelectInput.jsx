import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import { useStyles } from '@context/ThemeContext';

import { InputFrame } from './InputFrame';
import { createStyles } from './InputFrame.styles';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';

/** Shows a chosen value as `text`, and opens its picker through onPress. */
export function SelectInput({
  label,
  hint,
  error,
  flex,
  text,
  placeholder,
  icon = faChevronDown,
  isReadOnly = false,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const visibleText = text || placeholder || t('actions.choose');

  return (
    <InputFrame label={label} hint={hint} error={error} flex={flex}>
      <Row gap="xs">
        <Touchable
          aria-label={`${label}: ${visibleText}`}
          disabled={isReadOnly}
          style={[styles.box, styles.select, error && styles.invalid, isReadOnly && styles.readOnly]}
          onPress={onPress}
        >
          <AppText
            variant="input"
            color={text ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={3}
            style={styles.selectText}
          >
            {visibleText}
          </AppText>
          <Icon icon={isReadOnly ? faLock : icon} size={16} />
        </Touchable>
        {onClear && Boolean(text) && !isReadOnly && (
          <IconButton icon={faXmark} label={t('actions.clearInput', { label })} onPress={onClear} />
        )}
      </Row>
    </InputFrame>
  );
}
