import { StyleSheet } from 'react-native';

import { createStyles as createListRowStyles } from './ListRow.styles';

export const createStyles = (colors) =>
  StyleSheet.create({
    ...createListRowStyles(colors),
    titleLine: { rowGap: 0 },
    // An amount that leaves the title less than this width moves to a line of its own.
    title: { flexGrow: 1, flexBasis: 100 },
    fullWidthTitle: { flexBasis: '100%' },
  });
