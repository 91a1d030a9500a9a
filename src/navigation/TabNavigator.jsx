import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useTheme } from '@context/ThemeContext';
import { usePendingPhotoRecovery } from '@hooks/useAttachPhotos';
import { useIsOwner } from '@hooks/useMembership';
import { getTabName, TAB_NAVIGATOR_ID } from '@hooks/useOpenScreen';

import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { isWideLayout } = useTheme();
  const isOwner = useIsOwner();
  usePendingPhotoRecovery();
  const tabs = TABS.filter((tab) => !tab.isRailShortcut || (isWideLayout && isOwner));
  const Bar = isWideLayout ? SideRail : TabBar;

  return (
    <Tab.Navigator
      id={TAB_NAVIGATOR_ID}
      initialRouteName={getTabName('Map')}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
      tabBar={(barProps) => <Bar {...barProps} />}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.rootRouteName} name={getTabName(tab.rootRouteName)}>
          {() => <TabStack {...tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
