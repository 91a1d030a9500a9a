import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';

/** A decorative FontAwesome icon. `color` is the name of a theme colour. */
export const Icon = memo(function Icon({ icon, size = 18, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
