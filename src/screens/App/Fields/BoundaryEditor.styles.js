import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';
import { typography } from '@themes/typography';

export const createStyles = (colors) =>
  StyleSheet.create({
    footer: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth, gap: spacing.sm },
    // Two lines are reserved, so that a change of hint does not resize the map between two taps.
    hint: { minHeight: 2 * typography.secondary.lineHeight },
    tool: {
      minWidth: 76,
      paddingHorizontal: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: sizes.mainButton,
      backgroundColor: colors.surfaceVariant,
      borderRadius: radius.card,
    },
    mapButtons: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  });
