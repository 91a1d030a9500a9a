import { useTheme } from '@context/ThemeContext';
import { TONES } from '@themes/colors';
import { radius, sizes } from '@themes/layout';

import { Column } from './Column';

/** The tinted shape at the start of a row. */
export function Tile({ tone, size = sizes.thumbnail, isRound = false, children }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radius.full : radius.control,
    backgroundColor: colors[TONES[tone].background],
  };

  return (
    <Column aria-hidden align="center" justify="center" style={shape}>
      {children}
    </Column>
  );
}
