import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@context/ThemeContext';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './BoundaryEditor.styles';

export function ToolButton({ icon, label, color = 'onSurface', ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable style={styles.tool} {...touchableProps}>
      <Icon icon={icon} color={color} />
      <AppText variant="pill" color={color} numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}
