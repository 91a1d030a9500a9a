import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';
import { typography } from '@themes/typography';

export const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: 94,
      minHeight: sizes.mainButton,
      paddingHorizontal: spacing.xs,
      borderColor: colors.outline,
      borderRadius: radius.control,
      borderWidth: 1,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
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
