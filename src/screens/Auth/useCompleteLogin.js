import { useNavigation } from '@react-navigation/native';

import { useSession } from '@hooks/useSession';

/** Returns completeLogin(login), which opens the user's only company or lets them choose among several. */
export function useCompleteLogin() {
  const navigation = useNavigation();
  const { setPendingLogin, startSession } = useSession();

  return async (login) => {
    if (login.memberships.length === 1) {
      await startSession(login, login.memberships[0]);
    } else {
      setPendingLogin(login);
      navigation.navigate('CompanyChoice');
    }
  };
}
