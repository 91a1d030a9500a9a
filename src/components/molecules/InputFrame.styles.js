import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';
import { typography } from '@themes/typography';

export const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radius.control,
      borderWidth: 1,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    readOnly: { backgroundColor: colors.surfaceVariant, borderColor: colors.border },
    text: {
      ...typography.input,
      flex: 1,
      minWidth: 0,
      padding: 14,
      color: colors.onSurface,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
    suffix: { flexShrink: 0, paddingRight: 14 },
    select: { flex: 1, gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.sm },
    selectText: { flex: 1 },
  });
