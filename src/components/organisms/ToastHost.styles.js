import { StyleSheet } from 'react-native';

import { radius, shadows, sizes, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, width: '100%', pointerEvents: 'box-none' },
  // Over the rail and the list pane's title, a toast leaves the detail pane and the header buttons visible.
  wideArea: { width: sizes.railWidth + sizes.listPaneWidth / 2 },
  toast: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
