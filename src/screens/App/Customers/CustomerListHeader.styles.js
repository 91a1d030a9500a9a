import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  // The summary is the title of the card below, so it takes the place of the list's gap above an untitled card.
  summary: { marginBottom: -spacing.md },
  note: { paddingHorizontal: 2, paddingBottom: spacing.sm },
});
