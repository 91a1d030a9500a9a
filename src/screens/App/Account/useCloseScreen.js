import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a goBack for after a slow request. If the user has left meanwhile, it closes no other screen. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const stack = navigation.getState();
    if (stack.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...CommonActions.goBack(), source: route.key, target: stack.key });
    }
  };
}
