import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

import { RootRouteCountContext } from '@context/RootRouteCountContext';

/** Returns the handler of the header's back button, or undefined if the screen covers no other. */
export function useBackAction() {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const rootRouteCount = use(RootRouteCountContext);
  const state = navigation?.getState();
  const routeIndex = state?.type === 'stack' ? state.routes.findIndex(({ key }) => key === route.key) : 0;

  return routeIndex >= rootRouteCount ? navigation.goBack : undefined;
}
