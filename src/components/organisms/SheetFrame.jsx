import BottomSheet, { BottomSheetBackdrop, BottomSheetFooter } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '@context/ThemeContext';
import { spacing } from '@themes/layout';

import { ModalCard } from './ModalCard';
import { createStyles } from './Sheet.styles';
import { useHardwareBack } from './useHardwareBack';

const FULL_HEIGHT_SNAP_POINTS = ['92%'];

function Backdrop(backdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library takes the footer as a component type. A context keeps that type stable while its content changes.
const FooterContext = createContext(null);

function Footer(footerProps) {
  return <BottomSheetFooter {...footerProps}>{use(FooterContext)}</BottomSheetFooter>;
}

function ModalBottomSheet({ label, isFullHeight, footer, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <FooterContext value={footer}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={isFullHeight}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.sm}
          backdropComponent={Backdrop}
          footerComponent={footer ? Footer : undefined}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

/** A modal bottom sheet, or a centred card in the wide layout. It is open while it is mounted. */
export function SheetFrame({ isFullHeight = false, footer, children, ...frameProps }) {
  const { isWideLayout } = useTheme();
  useEffect(() => Keyboard.dismiss(), []);

  if (isWideLayout) {
    return (
      <ModalCard isFullHeight={isFullHeight} {...frameProps}>
        {children}
        {footer}
      </ModalCard>
    );
  }
  return (
    <Portal>
      <ModalBottomSheet isFullHeight={isFullHeight} footer={footer} {...frameProps}>
        {children}
      </ModalBottomSheet>
    </Portal>
  );
}
