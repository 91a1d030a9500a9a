import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './Sheet.styles';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

/** A sheet as tall as its content. `action` is `{ label, onPress }`. Text inputs belong in a Dialog or a screen. */
export function Sheet({ title, action, footer, onClose, children }) {
  const { isWideLayout } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const SheetScrollView = isWideLayout ? ScrollView : BottomSheetScrollView;
  const footerView = footer && (
    <View
      style={!isWideLayout && [styles.footerBackground, { paddingBottom: insets.bottom }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.footer}>{footer}</View>
    </View>
  );

  return (
    <SheetFrame label={title} footer={footerView} onClose={onClose}>
      <SheetScrollView>
        <View
          style={[
            styles.content,
            isWideLayout ? styles.wideContent : { marginBottom: Math.max(footerHeight, insets.bottom) },
          ]}
        >
          <SheetHeader title={title} action={action} />
          {children}
        </View>
      </SheetScrollView>
    </SheetFrame>
  );
}
