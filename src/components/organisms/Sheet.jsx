import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './Sheet.styles';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

/** A sheet as tall as its content. `action` is `{ label, onPress }`. Text inputs belong in a Dialog or a screen. */
export function Sheet({ title, action, onClose, children }) {
  const { isWideLayout } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const SheetScrollView = isWideLayout ? ScrollView : BottomSheetScrollView;

  return (
    <SheetFrame label={title} onClose={onClose}>
      <SheetScrollView>
        <View style={[styles.content, isWideLayout ? styles.wideContent : { marginBottom: insets.bottom }]}>
          <SheetHeader title={title} action={action} />
          {children}
        </View>
      </SheetScrollView>
    </SheetFrame>
  );
}
