import { CompanySwitchScreen } from '@screens/App/More/CompanySwitchScreen';
import { DownloadScreen } from '@screens/Auth/DownloadScreen';

/** A user who switches company without a connection can switch back before the first download. */
export const downloadRoutes = {
  Download: DownloadScreen,
  CompanySwitch: CompanySwitchScreen,
};
