import { useNavigation } from '@react-navigation/native';
import { use, useCallback } from 'react';

import { ListPaneContext } from '@context/ListPaneContext';

export const TAB_NAVIGATOR_ID = 'Tabs';

export function getTabName(rootRouteName) {
  return `${rootRouteName}Tab`;
}

/**
 * Returns openScreen(routeName, params). The root screen of a tab opens in that tab. Any other screen opens on top of
 * the current one or, from the list pane of a split view, beside it.
 */
export function useOpenScreen() {
  const navigation = useNavigation();
  const openDetail = use(ListPaneContext)?.openDetail;

  return useCallback(
    (routeName, params) => {
      const tabName = getTabName(routeName);
      if (navigation.getParent(TAB_NAVIGATOR_ID).getState().routeNames.includes(tabName)) {
        navigation.navigate(tabName, { screen: routeName, params, pop: true });
      } else if (openDetail) {
        openDetail(routeName, params);
      } else {
        navigation.navigate(routeName, params);
      }
    },
    [navigation, openDetail],
  );
}

/** Returns the route that is open beside this list, or undefined outside a split view. */
export function useDetailRoute() {
  return use(ListPaneContext)?.detailRoute;
}
