import { StyleSheet } from 'react-native';

import { createFloatingStyle } from '@components/molecules/MapButton.styles';
import { radius, shadows, sizes, spacing } from '@themes/layout';

const SIDE_PANEL_WIDTH = 380;

/** Leaves the bottom corner to Google's logo, which must stay visible, or to the scale bar. */
const ATTRIBUTION_HEIGHT = 34;

export const SIDE_PANEL_INSET = SIDE_PANEL_WIDTH + spacing.lg;
export const TOP_BAR_HEIGHT = spacing.md + sizes.touchTarget;
export const RADIUS_CARD_HEIGHT = 124;

export const createStyles = (colors) => {
  const floating = createFloatingStyle(colors);
  const capsule = { ...floating, flexDirection: 'row', alignItems: 'center', borderRadius: radius.sheet };

  return StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    shadow: { boxShadow: shadows.floating },
    overlay: { position: 'absolute', pointerEvents: 'box-none' },
    topBar: { right: 0, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
    topRow: { pointerEvents: 'box-none' },
    radiusButton: { ...capsule, flexShrink: 1, gap: spacing.sm, minHeight: sizes.touchTarget, paddingHorizontal: 14 },
    radiusCard: {
      ...floating,
      maxWidth: sizes.listPaneWidth,
      borderRadius: radius.card,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    buttons: { right: spacing.lg, bottom: spacing.md, gap: spacing.sm },
    compactButtons: { flexDirection: 'row' },
    legend: {
      ...capsule,
      position: 'absolute',
      left: spacing.lg,
      bottom: ATTRIBUTION_HEIGHT,
      gap: spacing.sm,
      height: 32,
      paddingHorizontal: spacing.md,
    },
    legendDot: { width: 9, height: 9, borderRadius: radius.full },
    legendItem: { flexBasis: '45%', flexGrow: 1 },
    swatch: { width: 30, height: 22, borderRadius: 6, borderWidth: 1.5 },
    sidePanel: {
      left: spacing.lg,
      bottom: spacing.md,
      width: SIDE_PANEL_WIDTH,
      gap: spacing.md,
      paddingTop: spacing.md,
    },
    sideCard: { ...floating, borderRadius: radius.card, padding: spacing.lg },
    sideList: { ...floating, flex: 1, borderRadius: radius.card, overflow: 'hidden', paddingTop: spacing.xs },
    sheetContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
    listHeader: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.xs },
    listTitle: { flex: 1, paddingVertical: spacing.sm },
    listMessage: { padding: spacing.lg },
  });
};
