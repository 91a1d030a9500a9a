import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    header: { backgroundColor: colors.header },
    content: { alignSelf: 'center', width: '100%', paddingHorizontal: spacing.lg },
    bar: { minHeight: 64, paddingVertical: spacing.sm },
    backButton: { marginLeft: -spacing.md },
    extension: { paddingBottom: 14 },
  });
