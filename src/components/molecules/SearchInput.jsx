import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useTheme } from '@context/ThemeContext';

import { styles } from './SearchInput.styles';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';

const VARIANT_COLORS = {
  plain: { background: 'surfaceVariant', text: 'onSurface', hint: 'onSurfaceVariant' },
  header: { background: 'headerControl', text: 'onHeader', hint: 'onHeaderVariant' },
};

export function SearchInput({ placeholder, value, variant = 'plain', onChange, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, text, hint } = VARIANT_COLORS[variant];

  return (
    <Row gap="md" style={[styles.box, { backgroundColor: colors[background] }]}>
      <Icon icon={faMagnifyingGlass} color={hint} />
      <TextInput
        aria-label={t('actions.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder ?? t('actions.search')}
        placeholderTextColor={colors[hint]}
        selectionColor={colors.accent}
        style={[styles.text, { color: colors[text] }]}
        value={value}
        onChangeText={onChange}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon={faXmark} label={t('actions.clearSearch')} variant={variant} onPress={() => onChange('')} />
      )}
    </Row>
  );
}
