import { useMemo } from 'react';
import { View } from 'react-native';

import { ListPaneContext } from '@context/ListPaneContext';
import { RootRouteCountContext } from '@context/RootRouteCountContext';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './SplitView.styles';

/** Shows the root screen of a stack as a list pane beside the stack itself, which is `children`. */
export function SplitView({ ListScreen, state, navigation, children }) {
  const styles = useStyles(createStyles);
  const [rootRoute, detailRoute] = state.routes;
  const listPane = useMemo(
    () => ({
      detailRoute,
      openDetail: (name, params) => navigation.reset({ index: 1, routes: [rootRoute, { name, params }] }),
      closeDetail: () => navigation.reset({ index: 0, routes: [rootRoute] }),
    }),
    [navigation, rootRoute, detailRoute],
  );

  return (
    <View style={styles.container}>
      {ListScreen && (
        <View style={styles.listPane}>
          <ListPaneContext value={listPane}>
            <ListScreen route={rootRoute} />
          </ListPaneContext>
        </View>
      )}
      <View style={styles.detailPane}>
        <RootRouteCountContext value={ListScreen ? 2 : 1}>{children}</RootRouteCountContext>
      </View>
    </View>
  );
}
