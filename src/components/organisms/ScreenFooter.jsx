import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@context/ThemeContext';

import { createStyles } from './ScreenFooter.styles';
import { useReportFooterFrame } from './useFooterFrame';

/** Holds a screen's main action at the bottom edge, and above the keyboard while that is open. */
export function ScreenFooter({ isInline, maxWidth, height, onHeightChange, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  useReportFooterFrame(height, tabBarHeight + bottomInset);

  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight + bottomInset }}
      style={[!isInline && styles.footer, { paddingBottom: bottomInset }]}
    >
      <View
        style={[styles.content, { maxWidth }]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
