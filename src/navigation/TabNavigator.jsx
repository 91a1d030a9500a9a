import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useTheme } from '@context/ThemeContext';
import { useIsOwner } from '@hooks/useMembership';
import { getTabName, TAB_NAVIGATOR_ID } from '@hooks/useOpenScreen';

import { SideRail } from './SideRail';
import { TabBar } from './TabBar';
import { tabRoutes } from './tabRoutes';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { isWideLayout } = useTheme();
  const isOwner = useIsOwner();
  const tabs = TABS.filter((tab) => tab.rootRouteName in tabRoutes).filter(
    (tab) => !tab.isRailShortcut || (isWideLayout && isOwner),
  );
  const Bar = isWideLayout ? SideRail : TabBar;

  return (
    <Tab.Navigator
      id={TAB_NAVIGATOR_ID}
      initialRouteName={getTabName('Map' in tabRoutes ? 'Map' : 'More')}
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
