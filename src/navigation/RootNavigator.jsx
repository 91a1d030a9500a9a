import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@context/ThemeContext';

const Stack = createNativeStackNavigator();

/** The root stack. `routes` maps each route name to its screen; the first is shown. */
export function RootNavigator({ routes, initialState }) {
  const { t } = useTranslation();
  const { navigationTheme } = useTheme();

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
