import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';
import { typography } from '@themes/typography';

export const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flexShrink: 1,
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: 94,
      minHeight: sizes.mainButton,
      // The text is right-aligned in a width with some slack, which pads its left side.
      paddingLeft: 2,
      paddingRight: spacing.sm,
    },
    text: {
      ...typography.figure,
      flexShrink: 1,
      minWidth: 0,
      padding: 0,
      color: colors.onSurface,
      textAlign: 'right',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    unit: { flexShrink: 0, paddingTop: 3 },
  });
