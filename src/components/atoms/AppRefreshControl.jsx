import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@context/ThemeContext';

/** Spins until onRefresh resolves. On Android the ScrollView passes itself in through scrollViewProps. */
export function AppRefreshControl({ onRefresh, ...scrollViewProps }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.primary}
      {...scrollViewProps}
    />
  );
}
