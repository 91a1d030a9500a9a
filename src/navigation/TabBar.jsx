import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './TabBar.styles';
import { TimerBarSlot } from './TimerBarSlot';
import { useTabItems } from './useTabItems';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const tabItems = useTabItems({ state, navigation });
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}>
      <TimerBarSlot state={state} navigation={navigation} />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabItems.map(({ label, icon, isSelected, badgeCount, onPress }) => {
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityLargeContentTitle={label}
              accessibilityShowsLargeContentViewer
              style={styles.tab}
              onPress={onPress}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon icon={icon} color={color} size={20} />
                <Badge count={badgeCount} style={styles.badge} />
              </View>
              <AppText variant="pill" color={color} allowFontScaling={false} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
