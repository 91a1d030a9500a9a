import { useTranslation } from 'react-i18next';

import { AppTextInput } from '@components/molecules/AppTextInput';
import { useStyles } from '@context/ThemeContext';
import { CODE_LENGTH } from '@domain/schemas/accountSchemas';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './CodeInput.styles';

export function CodeInput(inputProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);

  return (
    <AppTextInput
      label={t('code.label')}
      hint={t('code.hint', { length: CODE_LENGTH })}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.code}
      {...inputProps}
    />
  );
}
