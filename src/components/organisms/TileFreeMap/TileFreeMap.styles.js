import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';
import { typography } from '@themes/typography';

import { LABEL_LINE_HEIGHT_DP } from './labelLayout';

export const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  touchSurface: { flex: 1 },
  canvas: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left', pointerEvents: 'none' },
  label: { ...typography.pill, position: 'absolute', lineHeight: LABEL_LINE_HEIGHT_DP, textAlign: 'center' },
  marker: { position: 'absolute', top: -sizes.touchTarget / 2, left: -sizes.touchTarget / 2 },
  untouchable: { pointerEvents: 'none' },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.lg, gap: spacing.sm },
  scale: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
