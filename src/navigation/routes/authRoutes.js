import { CompanyChoiceScreen } from '@screens/Auth/CompanyChoiceScreen';
import { SignInScreen } from '@screens/Auth/SignInScreen';
import { WelcomeScreen } from '@screens/Auth/WelcomeScreen';

export const authRoutes = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  CompanyChoice: CompanyChoiceScreen,
};
