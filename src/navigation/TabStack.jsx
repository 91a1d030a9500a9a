import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { useTheme } from '@context/ThemeContext';
import { CrashBoundary } from '@screens/App/shared/CrashBoundary';

import { FocusedRecordsProvider } from './FocusedRecordsProvider';
import { SplitView } from './SplitView';
import { tabRoutes } from './tabRoutes';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ children }) {
  return (
    <CrashBoundary>
      <FocusedRecordsProvider>{children}</FocusedRecordsProvider>
    </CrashBoundary>
  );
}

export function TabStack({ rootRouteName, icon, isSplit }) {
  const { t } = useTranslation();
  const { isWideLayout } = useTheme();
  const RootScreen = tabRoutes[rootRouteName];
  const detailEntries = Object.entries(tabRoutes).filter(([name]) => name !== rootRouteName);
  const hasListPane = isSplit && isWideLayout;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      layout={(layoutProps) => <SplitView ListScreen={hasListPane ? RootScreen : null} {...layoutProps} />}
    >
      <Stack.Screen name={rootRouteName}>
        {(screenProps) =>
          hasListPane ? (
            <EmptyState icon={icon} title={t(`noSelection.${rootRouteName}`)} />
          ) : (
            <RootScreen {...screenProps} />
          )
        }
      </Stack.Screen>
      {detailEntries.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
