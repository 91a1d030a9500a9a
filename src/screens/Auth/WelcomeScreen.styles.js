import { StyleSheet } from 'react-native';

import { brandColors } from '@themes/colors';
import { spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flexGrow: 1, backgroundColor: colors.surface },
    wideScreen: { flexDirection: 'row' },
    wideHero: { flex: 1 },
    hero: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: brandColors.green },
    artwork: { position: 'absolute', top: 0, right: 0, width: '90%', height: '62%' },
    introduction: { gap: spacing.sm, maxWidth: 560, padding: spacing.xxl, paddingBottom: spacing.xxxl },
    wideIntroduction: { margin: spacing.xxxl },
    name: { marginTop: spacing.sm, fontSize: 40, lineHeight: 48, letterSpacing: -1.4 },
    tagline: { fontSize: 18, lineHeight: 25 },
    actions: { justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
    wideActions: { width: 480, paddingHorizontal: 64 },
  });
