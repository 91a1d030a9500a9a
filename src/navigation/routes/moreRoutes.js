import { MachineListScreen, ProductListScreen, StaffListScreen } from '@screens/App/MasterData/MasterDataListScreens';
import { ProductEditScreen } from '@screens/App/MasterData/ProductEditScreen';
import { MachineEditScreen, StaffEditScreen } from '@screens/App/MasterData/ResourceEditScreens';
import { AboutScreen } from '@screens/App/More/AboutScreen';
import { CompanySettingsScreen } from '@screens/App/More/CompanySettingsScreen';
import { CompanySwitchScreen } from '@screens/App/More/CompanySwitchScreen';
import { DetailLevelScreen } from '@screens/App/More/DetailLevelScreen';
import { MoreScreen } from '@screens/App/More/MoreScreen';
import { PreferencesScreen } from '@screens/App/More/PreferencesScreen';
import { TaskTemplateDetailScreen } from '@screens/App/TaskTemplates/TaskTemplateDetailScreen';
import { TaskTemplateEditScreen } from '@screens/App/TaskTemplates/TaskTemplateEditScreen';
import { TaskTemplateListScreen } from '@screens/App/TaskTemplates/TaskTemplateListScreen';

export const moreRoutes = {
  More: MoreScreen,
  TaskTemplateList: TaskTemplateListScreen,
  TaskTemplateDetail: TaskTemplateDetailScreen,
  TaskTemplateEdit: TaskTemplateEditScreen,
  MachineList: MachineListScreen,
  MachineEdit: MachineEditScreen,
  StaffList: StaffListScreen,
  StaffEdit: StaffEditScreen,
  ProductList: ProductListScreen,
  ProductEdit: ProductEditScreen,
  CompanySettings: CompanySettingsScreen,
  DetailLevel: DetailLevelScreen,
  Preferences: PreferencesScreen,
  CompanySwitch: CompanySwitchScreen,
  About: AboutScreen,
};
