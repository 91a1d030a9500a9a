import { useTheme } from '@context/ThemeContext';
import { TONES } from '@themes/colors';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { styles } from './Pill.styles';
import { Row } from './Row';

/** A status: a colour and a word. */
export function Pill({ label, icon, tone = 'neutral', size = 'small', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row style={[styles.pill, styles[size], { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={foreground} size={size === 'small' ? 12 : 14} />}
      <AppText
        variant={size === 'small' ? 'pill' : 'label'}
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Row>
  );
}
