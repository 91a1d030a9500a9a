import { Text } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { DISPLAY_MAX_FONT_SCALE, typography } from '@themes/typography';

const MUTED_VARIANTS = ['secondary', 'secondaryAmount', 'caption'];

/** Text in a variant of the type scale. `color` is the name of a theme colour. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';

  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={variant === 'display' ? DISPLAY_MAX_FONT_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
