import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

const THUMBNAIL_SIZE = 104;

export const createStyles = (colors) =>
  StyleSheet.create({
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      overflow: 'hidden',
      padding: spacing.xs,
      backgroundColor: colors.surfaceVariant,
      borderRadius: radius.control,
    },
    fullSize: { flex: 1 },
    uploadMark: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
  });
