import { CompanyChoiceScreen } from '@screens/Auth/CompanyChoiceScreen';
import { JoinScreen } from '@screens/Auth/JoinScreen';
import { RegisterScreen } from '@screens/Auth/RegisterScreen';
import { ResetPasswordScreen } from '@screens/Auth/ResetPasswordScreen';
import { SignInScreen } from '@screens/Auth/SignInScreen';
import { WelcomeScreen } from '@screens/Auth/WelcomeScreen';

export const authRoutes = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
  Join: JoinScreen,
  Register: RegisterScreen,
  CompanyChoice: CompanyChoiceScreen,
};
