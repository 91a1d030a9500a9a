import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    wideScreen: { paddingTop: spacing.md },
    scrollContent: {
      flexGrow: 1,
      alignSelf: 'center',
      width: '100%',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
    fullHeightBody: { flex: 1 },
    contentSizedBody: { flexShrink: 1 },
    fixedContent: { flex: 1, alignSelf: 'center', width: '100%' },
  });
