import { ChangePasswordScreen } from '@screens/App/Account/ChangePasswordScreen';
import { InviteScreen } from '@screens/App/Account/InviteScreen';
import { MemberScreen } from '@screens/App/Account/MemberScreen';
import { TeamScreen } from '@screens/App/Account/TeamScreen';

export const accountRoutes = {
  Team: TeamScreen,
  Invite: InviteScreen,
  Member: MemberScreen,
  ChangePassword: ChangePasswordScreen,
};
