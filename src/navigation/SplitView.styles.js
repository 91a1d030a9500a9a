import { StyleSheet } from 'react-native';

import { sizes } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1, flexDirection: 'row' },
    listPane: { width: sizes.listPaneWidth, borderRightColor: colors.border, borderRightWidth: 1 },
    detailPane: { flex: 1 },
  });
